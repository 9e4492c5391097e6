import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 48;
export const colors = { ink: '#101815', muted: '#5B6762', line: '#E3E8E5', accent: '#0B6B4F' };

// PDF's built-in fonts know only Western European letters. Inter has all of Latin, Greek and Cyrillic.
const inter = (weight: string): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
const regular = inter('400Regular');
const semibold = inter('600SemiBold');

const textStyles = {
  title: { font: semibold, size: 20, color: colors.ink },
  heading: { font: semibold, size: 12, color: colors.accent },
  body: { font: regular, size: 9, color: colors.ink },
  strong: { font: semibold, size: 9, color: colors.ink },
  label: { font: regular, size: 9, color: colors.muted },
  caption: { font: regular, size: 8, color: colors.muted },
};
export type TextStyle = keyof typeof textStyles;

export function createPdf(title: string, size: 'LETTER' | 'A4'): Pdf {
  const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 };
  return new PDFDocument({ size, margins, font: regular, bufferPages: true, info: { Title: title } });
}

export function styled(pdf: Pdf, style: TextStyle, scale = 1): Pdf {
  const { font, size, color } = textStyles[style];
  return pdf
    .font(font)
    .fontSize(size * scale)
    .fillColor(color);
}

/** The font has no emoji, and PDFKit needs seconds to break a very long word unless it is shown where. */
export const printable = (text: string): string =>
  text.replace(/\p{Emoji_Presentation}|\ufe0f/gu, '').replace(/[^ ]{40}/gu, '$&\u200b');

export const textWidth = (pdf: Pdf): number => pdf.page.width - 2 * MARGIN;
export const hasRoom = (pdf: Pdf, height: number): boolean => pdf.y + height <= pdf.page.maxY();

export function drawParagraph(pdf: Pdf, style: TextStyle, text: string): void {
  styled(pdf, style).text(printable(text), MARGIN, pdf.y + 5, { width: textWidth(pdf), lineGap: 1.5 });
}

/** Starts a new page unless `following` points of what it heads fit under it. */
export function drawHeading(pdf: Pdf, text: string, following: number): void {
  pdf.y += 16;
  if (!hasRoom(pdf, 24 + following)) pdf.addPage();
  drawParagraph(pdf, 'heading', text);
}

export function drawFooters(pdf: Pdf, text: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.height - MARGIN + 4;
    // Text with a height of its own never starts a new page.
    const line = { width: textWidth(pdf), height: 12 };
    styled(pdf, 'caption')
      .text(printable(text), MARGIN, y, { ...line, width: line.width - 80, ellipsis: true })
      .text(`Page ${page + 1} of ${count}`, MARGIN, y, { ...line, align: 'right' });
  }
}

import { createRequire } from 'node:module';
import { setImmediate as giveWay } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { wrap } from './wrap';

/** Every digit then has the same width, so that a column of figures lines up. */
export const TABULAR: PDFKit.Mixins.TextOptions = { features: ['tnum'] };

/** PDFKit measures a figure three times to draw it, which is slow. One of each shape is enough. */
export class Pdf extends PDFDocument {
  typeface = '';
  private readonly figureWidths = new Map<string, number>();

  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions): number {
    if (!options?.features?.includes('tnum')) return super.widthOfString(text, options);
    const shape = `${this.typeface} ${text.replace(/\d/g, '0')}`;
    const width = this.figureWidths.get(shape) ?? super.widthOfString(text, options);
    this.figureWidths.set(shape, width);
    return width;
  }
}

export const MARGIN = 48;
export const colors = { ink: '#101815', muted: '#5B6762', line: '#E3E8E5', accent: '#0B6B4F' };
export const ONE_LINE = { lineBreak: false };

// PDF's built-in fonts know only Western European letters. Inter has Latin, Greek and Cyrillic.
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
  return new Pdf({ size, margins, font: regular, bufferPages: true, info: { Title: title } });
}

export function styled(pdf: Pdf, style: TextStyle, scale = 1): Pdf {
  const { font, size, color } = textStyles[style];
  pdf.typeface = `${style} ${scale}`;
  return pdf.font(font, size * scale).fillColor(color);
}

export const textWidth = (pdf: Pdf): number => pdf.page.width - 2 * MARGIN;
export const hasRoom = (pdf: Pdf, height: number): boolean => pdf.y + height <= pdf.page.maxY();

/** Setting type is slow, so other requests get a turn after each paragraph. */
export async function drawParagraph(pdf: Pdf, style: TextStyle, text: string, indent = 0): Promise<void> {
  const lineHeight = styled(pdf, style).currentLineHeight(true) + 1.5;
  for (const line of wrap(pdf, text, textWidth(pdf) - indent)) {
    if (!hasRoom(pdf, lineHeight)) pdf.addPage();
    styled(pdf, style).text(line, MARGIN + indent, pdf.y, ONE_LINE);
    pdf.y += lineHeight;
  }
  pdf.y += 2;
  await giveWay();
}

/** Starts a new page unless `following` points of what it heads fit under it. */
export async function drawHeading(pdf: Pdf, text: string, following: number): Promise<void> {
  pdf.y += 14;
  if (!hasRoom(pdf, 20 + following)) pdf.addPage();
  await drawParagraph(pdf, 'heading', text);
}

export function drawFooters(pdf: Pdf, title: string): void {
  const [text = ''] = wrap(styled(pdf, 'caption'), title, textWidth(pdf) - 80);
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.height - MARGIN + 4;
    const number = `Page ${page + 1} of ${count}`;
    styled(pdf, 'caption')
      .text(text, MARGIN, y, ONE_LINE)
      .text(number, MARGIN + textWidth(pdf) - pdf.widthOfString(number), y, ONE_LINE);
  }
}

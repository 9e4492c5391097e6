import type { ComponentType, ReactNode } from 'react';
import type { Upload } from './use-upload';

/** How the import screen shows one kind of file. The screen itself adds the unreadable rows and the buttons. */
export interface FileView<Report> {
  /** What the main button counts: “Import 28 trips”. */
  noun: string;
  /** How many that is, where the host's ticks decide. */
  count?(report: Report, upload: Upload): number;
  Preview: ComponentType<PreviewProps<Report>>;
  /** The preview is a `List`, so it scrolls by itself and places `above` and `below`. */
  isList?: boolean;
  Result: ComponentType<ResultProps<Report>>;
}

export interface ResultProps<Report> {
  report: Report;
  upload: Upload;
  onPickAnother(): void;
}

export interface PreviewProps<Report> {
  report: Report;
  upload: Upload;
  above?: ReactNode;
  below?: ReactNode;
}

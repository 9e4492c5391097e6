import type { ComponentType } from 'react';
import type { Upload } from './use-upload';

/** How the import screen shows one kind of file. The screen itself adds the unreadable rows and the buttons. */
export interface FileView<Report> {
  /** What the main button counts: “Import 28 trips”. */
  noun: string;
  Preview: ComponentType<{ report: Report; upload: Upload }>;
  Result: ComponentType<{ report: Report }>;
}

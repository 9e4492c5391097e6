import type { FileKind } from './file-kind';
import { findTable, type Table, unreadable } from './table';
import { tripExportFile } from './trip-export-file';

/** The most particular comes first. */
const fileKinds: FileKind[] = [tripExportFile];

const NOT_RECOGNISED =
  'This is not a trip earnings export from Turo: it has no “Reservation ID”, “Trip start” and “Total earnings” columns.';

export function recognise(text: string): { kind: FileKind; table: Table } {
  for (const kind of fileKinds) {
    const table = findTable(text, kind.isHeader);
    if (table) return { kind, table };
  }
  throw unreadable(NOT_RECOGNISED);
}

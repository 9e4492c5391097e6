import { looksLikeRecord } from '../statements/guess-layout';
import { statementFile } from '../statements/statement-file';
import type { FileKind } from './file-kind';
import { ledgerFile } from './ledger/ledger-file';
import { findTable, findTableByRows, type Table, unreadable } from './table';
import { tripExportFile } from './trip-export/trip-export-file';

/** The most particular comes first. */
const fileKinds: FileKind[] = [tripExportFile, ledgerFile, statementFile];

const NOT_RECOGNISED =
  'This file is not one that can be imported. Choose a CSV file: Turo’s trip earnings export or ledger, a bank, card or toll statement, or a spreadsheet of expenses or trips with a date and an amount in each row.';

export function recognise(text: string): { kind: FileKind; table: Table } {
  for (const kind of fileKinds) {
    const table = findTable(text, kind.isHeader);
    if (table) return { kind, table };
  }
  const table = findTableByRows(text, looksLikeRecord);
  if (!table) throw unreadable(NOT_RECOGNISED);
  return { kind: statementFile, table };
}

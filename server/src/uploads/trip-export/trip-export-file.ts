import type { FileKind } from '../file-kind';
import { isTripExportHeader } from './columns';
import { importTripExport } from './import';
import { readTripExport } from './read';

export const tripExportFile: FileKind = {
  isHeader: isTripExportHeader,
  whenEmpty: 'The export has no trips in it.',
  async read(table, { account, options }) {
    const file = await readTripExport(table, account.currency, options.dateOrder);
    return {
      rowCount: file.rows.length,
      problems: file.problems,
      apply: (scope, write) => importTripExport(scope, file, options, write),
    };
  },
};

import type { FileKind } from '../file-kind';
import { importLedger } from './import';
import { isLedgerHeader, readLedger } from './read';

export const ledgerFile: FileKind = {
  isHeader: isLedgerHeader,
  whenEmpty: 'The export has no earnings or payments in it.',
  async read(table, { account, options }) {
    const ledger = await readLedger(table, account.currency, options.dateOrder);
    return {
      rowCount: ledger.lines.length,
      problems: ledger.problems,
      apply: (scope, write) => importLedger(scope, ledger, write),
    };
  },
};

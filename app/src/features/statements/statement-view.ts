import { asImported, tallyOf } from '@fleet/core/statements/choices';
import type { StatementKind } from '@fleet/core/statements/layout';
import type { StatementReport } from '@fleet/core/statements/report';
import type { FileView } from '../imports/file-view';
import { StatementPreview } from './statement-preview';
import { StatementResult } from './statement-result';
import { rowNouns } from './statement-words';

export const statementView = (kind: StatementKind): FileView<StatementReport> => ({
  noun: rowNouns[kind],
  count({ rows }, { rowChoices }) {
    const { created, updated } = tallyOf(asImported(rows, rowChoices));
    return created + updated;
  },
  Preview: StatementPreview,
  isList: true,
  Result: StatementResult,
});

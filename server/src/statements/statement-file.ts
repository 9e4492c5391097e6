import { isDeepStrictEqual } from 'node:util';
import { digestOf } from '../digest';
import type { FileKind } from '../uploads/file-kind';
import { columnKey } from '../uploads/table';
import { isStatementHeader } from './column-titles';
import { listDateColumns } from './date-columns';
import { addColumnsByTitle, guessLayout } from './guess-layout';
import { importLines } from './import';
import { recall, remember } from './memory';
import { readLines, rowsOf } from './read';

const SAMPLE_ROWS = 200;
const EXAMPLE_LENGTH = 60;

/** Any table of dates and amounts, read through the column mapper. */
export const statementFile: FileKind = {
  isHeader: isStatementHeader,
  whenEmpty: 'The file has no rows below its header.',
  async read(table, upload) {
    const rows = await rowsOf(table);
    const sample = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
    const headerKey = digestOf(table.header.map(columnKey).join('\n'));
    const chosen = upload.choices.layout;
    const remembered = chosen
      ? undefined
      : (await upload.lookUp((scope) => recall(scope, 'layout', [headerKey]))).get(headerKey);
    const baseLayout = guessLayout(table.header, sample, chosen ?? remembered);
    const layout = addColumnsByTitle(baseLayout, table.header, remembered?.rolesToGuess);
    const layoutIsRemembered = isDeepStrictEqual(layout.columns, remembered?.columns);
    const { lines, problems, dateOrder } = await readLines(table, rows, layout, upload);
    const dateColumns = listDateColumns(table.header, layout, async (otherLayout) => {
      const options = { ...upload.options, dateOrder };
      return (await readLines(table, rows, otherLayout, { ...upload, options })).lines;
    });
    const header = table.header.map((title, at) => ({
      title: title.slice(0, EXAMPLE_LENGTH) || `Column ${at + 1}`,
      example: sample.map((cells) => cells[at]?.trim().slice(0, EXAMPLE_LENGTH)).find(Boolean) ?? '',
    }));
    return {
      rowCount: lines.length,
      problems,
      canBeRemapped: rows.length > 0,
      async apply(scope, write) {
        if (write && chosen) await remember(write, 'layout', [[headerKey, layout]]);
        const outcome = await importLines(scope, { lines, layout, dateColumns }, upload, write);
        return { ...outcome, problems, header, layoutIsRemembered };
      },
    };
  },
};

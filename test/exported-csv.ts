import Papa from 'papaparse';

/** The rows of one of an exported file's tables, each by its column titles. */
export function tableIn(csv, title) {
  const rows = Papa.parse(String(csv), { delimiter: ',' }).data;
  const [columns, ...rest] = rows.slice(rows.findIndex((row) => row.join() === title) + 1);
  const end = rest.findIndex((row) => row.length !== columns.length);
  return rest.slice(0, end).map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
}

import { CsvError, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
const OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** The row and the delimiter that name the most columns, whatever titles stand above them. */
function findHeader(bytes, columnOf) {
  const peek = { ...OPTIONS, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
  let best = { known: 0 };
  for (const delimiter of DELIMITERS) {
    parse(bytes, { ...peek, delimiter }).forEach((titles, index) => {
      const known = titles.filter(columnOf).length;
      if (known > best.known) best = { known, delimiter, index };
    });
  }
  return best.known > 0 ? best : null;
}

function recordsOf(bytes, delimiter, notes) {
  try {
    return parse(bytes, { ...OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const unclosed = error.code === 'CSV_QUOTE_NOT_CLOSED';
    notes.problem(unclosed ? 'A quote (") is never closed.' : error.message, error.records + 1);
    return null;
  }
}

function checkHeader(titles, columns, required, { problem, warning }, row) {
  const missing = required.filter((column) => !columns.includes(column));
  const repeated = columns.filter((column, at) => column && columns.indexOf(column) < at);
  for (const column of missing) problem(`The header has no "${column}" column.`, row);
  for (const column of new Set(repeated)) problem(`The column "${column}" appears twice.`, row);
  for (const title of titles.filter((title, at) => title && !columns[at])) {
    warning(`The column "${title}" is not known, and is ignored.`, row);
  }
  return missing.length + repeated.length === 0;
}

/**
 * Reads a table as a spreadsheet saves it into `[{row, cells}]`, with `cells` keyed by column and
 * rows numbered as the spreadsheet shows them. Gives null when there is no table to read.
 *
 * @param columnOf gives the column that a title names, if any.
 * @param notes `{problem, warning}` for this file.
 */
export function readSheet(bytes, { columnOf, required }, notes) {
  const header = findHeader(bytes, columnOf);
  if (!header) {
    notes.problem(`No header row was found. Save as CSV with the columns ${required.join(', ')}.`);
    return null;
  }
  const records = recordsOf(bytes, header.delimiter, notes)?.map((record) =>
    record.map((cell) => cell.trim().normalize()),
  );
  if (!records) return null;

  const garbled = records.findIndex((record) => record.some((cell) => cell.includes('\ufffd')));
  if (garbled >= 0) {
    notes.problem('The text is not UTF-8. In the spreadsheet, save as "CSV UTF-8".', garbled + 1);
  }
  const titles = records[header.index];
  const columns = titles.map(columnOf);
  if (!checkHeader(titles, columns, required, notes, header.index + 1)) return null;

  const isHeader = (record) => titles.every((title, at) => title === record[at]);
  return records.flatMap((record, index) => {
    if (index < header.index || !record.some(Boolean) || isHeader(record)) return [];
    if (record.slice(titles.length).some(Boolean)) {
      const advice = `Put quotes around text that holds "${header.delimiter}".`;
      notes.problem(`The row has more cells than the header. ${advice}`, index + 1);
      return [];
    }
    const cells = columns.flatMap((column, at) => (column ? [[column, record[at] ?? '']] : []));
    return [{ row: index + 1, cells: Object.fromEntries(cells) }];
  });
}

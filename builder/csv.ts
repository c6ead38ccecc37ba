import { readFileSync } from 'node:fs';
import { parse, type Info, type Options } from 'csv-parse/sync';
import { z } from 'zod';
import { messageOf, SourceError } from './errors';

const DELIMITERS = [',', ';', '\t'];
const LAST_HEADER_LINE = 20;

/** A cell that must hold some text. */
export const textCell = z.string().min(1, 'it must not be empty');

/** A cell that must hold a plain decimal, so that "" is never 0 and "1,200" is never 1.2. */
export const numberCell = z
  .string()
  .regex(/^[-+]?\d+(\.\d+)?(e[-+]?\d{1,2})?$/i, 'write a plain number, such as 1234.5')
  .transform(Number);

/** A cell that must hold one of a few lower-case words, in any case. */
export const choiceCell = <const T extends readonly [string, ...string[]]>(choices: T) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `write one of ${choices.join(', ')}`));

/** A cell that may be empty. Its column must still be there. */
export const optionalCell = <T>(cell: z.ZodType<T, string>) =>
  z
    .string()
    .transform((text) => text || undefined)
    .pipe(cell.optional());

const foldHeading = (heading: string): string => heading.toLowerCase().replace(/[\s_]+/g, '');

function readText(file: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    const isEncoding = error instanceof TypeError;
    throw new SourceError(file, isEncoding ? 'save it as UTF-8 text.' : messageOf(error));
  }
}

function parseRecords(text: string, options: Options): { record: string[]; info: Info }[] {
  const records: unknown = parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    ...options,
  });
  return records as { record: string[]; info: Info }[];
}

/** The row that names every column, which may have a title above it. */
function findHeader(file: string, text: string, columns: string[]) {
  let fewest = columns;
  for (const delimiter of DELIMITERS) {
    const lenient = { delimiter, relax_quotes: true, skip_records_with_error: true };
    for (const { record, info } of parseRecords(text, { ...lenient, to_line: LAST_HEADER_LINE })) {
      const headings = record.map(foldHeading);
      const missing = columns.filter((column) => !headings.includes(foldHeading(column)));
      if (missing.length === 0) return { line: info.lines, delimiter, headings };
      if (missing.length < fewest.length) fewest = missing;
    }
  }
  throw new SourceError(file, `there is no column named ${fewest.join(', ')}.`);
}

function parseBody(file: string, text: string, delimiter: string, headerLine: number) {
  try {
    return parseRecords(text, { delimiter, from_line: headerLine + 1 });
  } catch (error) {
    throw new SourceError(file, messageOf(error));
  }
}

/**
 * Reads a table whose columns include the keys of `row`, as a spreadsheet or an editor saves it.
 * Anything that cannot be read is a `SourceError` that names the line, the column and the value.
 */
export function readCsv<Row extends z.ZodObject>(file: string, row: Row): z.output<Row>[] {
  const text = readText(file);
  const columns = Object.keys(row.shape);
  const { line, delimiter, headings } = findHeader(file, text, columns);
  const positions = columns.map((column) => headings.indexOf(foldHeading(column)));
  const twice = columns.find((name, i) => headings.lastIndexOf(foldHeading(name)) > positions[i]);
  if (twice) throw new SourceError(file, `two columns are named ${twice}.`, line);

  return parseBody(file, text, delimiter, line).map(({ record, info }) => {
    if (record.slice(headings.length).some(Boolean)) {
      const problem = `it has more cells than the header. Quote any text that holds "${delimiter}".`;
      throw new SourceError(file, problem, info.lines);
    }
    const cells = Object.fromEntries(
      columns.map((column, i) => [
        column,
        (record[positions[i]] ?? '').replace(/\s+/g, ' ').trim(),
      ]),
    );
    const result = row.safeParse(cells);
    if (result.success) return result.data;
    const { path, message } = result.error.issues[0];
    const cell = path.length > 0 ? `${String(path[0])} is "${cells[String(path[0])]}": ` : '';
    throw new SourceError(file, `${cell}${message}.`, info.lines);
  });
}

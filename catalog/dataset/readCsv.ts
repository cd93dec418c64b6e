import Papa from "papaparse";
import type { z } from "zod";
import { CatalogError, throwIfAny } from "./CatalogError";
import { readText } from "./readFile";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROW_COUNT = 20;

interface CsvRow<Value> {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  value: Value;
}

function normalizeColumnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, "_");
}

/** The header is the row, under any delimiter, that has the most of `columns`. */
function findHeader(text: string, columns: readonly string[]) {
  let header = { delimiter: ",", rowIndex: 0, names: [] as string[], matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const names = cells.map(normalizeColumnName);
      const matchCount = columns.filter((column) => names.includes(column)).length;
      if (matchCount > header.matchCount) header = { delimiter, rowIndex, names, matchCount };
    }
  }
  return header;
}

function listHeaderProblems(names: readonly string[], columns: readonly string[]): string[] {
  return columns.flatMap((column) => {
    if (!names.includes(column)) return [`${column}: the header has no such column`];
    const isRepeated = names.indexOf(column) !== names.lastIndexOf(column);
    return isRepeated ? [`${column}: the header has this column twice`] : [];
  });
}

/** Reads a table whose header has every key of `schema`. Cells reach `schema` as trimmed text. */
export function readCsv<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): CsvRow<z.output<Schema>>[] {
  const text = readText(filePath).replace(/\r\n?/g, "\n");
  const columns = Object.keys(schema.shape);
  const { delimiter, rowIndex: headerIndex, names } = findHeader(text, columns);
  const describeRow = (rowIndex: number) => `${filePath}, row ${rowIndex + 1}`;
  throwIfAny(
    listHeaderProblems(names, columns).map((issue) => `${describeRow(headerIndex)}, ${issue}`),
  );

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    throw new CatalogError([`${describeRow(errors[0].row ?? headerIndex)}: ${errors[0].message}`]);
  }
  const minCellCount = Math.max(...columns.map((column) => names.indexOf(column))) + 1;
  const rows: CsvRow<z.output<Schema>>[] = [];
  const problems: string[] = [];
  for (let rowIndex = headerIndex + 1; rowIndex < data.length; rowIndex++) {
    const cells = data[rowIndex].map((cell) => cell.trim().normalize());
    if (cells.every((cell) => cell === "")) continue;
    if (cells.length < minCellCount || cells.slice(names.length).some((cell) => cell !== "")) {
      problems.push(
        `${describeRow(rowIndex)}: ${cells.length} cells under ${names.length} columns`,
      );
      continue;
    }
    const record = Object.fromEntries(names.map((name, index) => [name, cells[index]]));
    const result = schema.safeParse(record);
    if (result.success) rows.push({ rowNumber: rowIndex + 1, value: result.data });
    for (const { path, message } of result.error?.issues ?? []) {
      const column = String(path[0]);
      problems.push(`${describeRow(rowIndex)}, ${column}: ${message} (found "${record[column]}")`);
    }
  }
  throwIfAny(problems);
  return rows;
}

import { isUtf8 } from "node:buffer";
import { existsSync, readFileSync } from "node:fs";
import type { z } from "zod";
import { describeIssues } from "../../domain/catalog/describeIssues";
import { CatalogError } from "./CatalogError";

/** Reads UTF-8 text without its byte order mark. */
export function readText(filePath: string): string {
  if (!existsSync(filePath)) throw new CatalogError([`${filePath}: file not found`]);
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new CatalogError([`${filePath}: not UTF-8; in a spreadsheet, save it as "CSV UTF-8"`]);
  }
  return new TextDecoder().decode(bytes);
}

function parseJson(filePath: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CatalogError([`${filePath}: invalid JSON: ${(error as SyntaxError).message}`]);
  }
}

export function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJson(filePath, readText(filePath)));
  if (result.success) return result.data;
  throw new CatalogError(describeIssues(result.error).map((issue) => `${filePath}, ${issue}`));
}

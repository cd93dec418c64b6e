import { z } from "zod";

/** An empty cell is null. */
export function toNullableCell<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((cell) => cell || null)
    .pipe(schema.nullable());
}

/** A coordinate has no thousands separator, so a comma is a decimal comma. */
export const degreesCellSchema = z
  .string()
  .transform((cell) => cell.replace("\u2212", "-").replace(",", "."))
  .pipe(z.string().regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i, "must be a number in decimal degrees"))
  .transform(Number);

/** Digits in groups of three cannot be a fraction, because a count is whole. */
export const countCellSchema = z
  .string()
  .transform((cell) => cell.replace(/[.,]0{1,2}$/, ""))
  .pipe(z.string().regex(/^(\d+|\d{1,3}([,.'\s]\d{3})+)$/, "must be a whole number"))
  .transform((cell) => Number(cell.replace(/\D/g, "")));

export const booleanCellSchema = z.stringbool({ error: "must be true, false or empty" });

/** Accepts "Free camp" for `free_camp`. */
export const keywordCellSchema = z
  .string()
  .transform((cell) => cell.toLowerCase().replace(/[\s-]+/g, "_"));

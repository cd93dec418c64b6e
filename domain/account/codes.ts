import { z } from "zod";

/** Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B, and the 6 and V that resemble G and U. */
export const CODE_ALPHABET = "3479ACDEFGHJKMNPQRTUWXY";
export const CODE_LENGTH = 8;

/** Removes the spaces and dashes that people type or paste, and converts to upper case. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\u200B-\u200D\u2010-\u2015-]/g, "").toUpperCase();
}

/** Splits a code in two groups for reading aloud: "ACDE FGHJ". */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** A sign-in code or a referral code, as typed. */
export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
    `The code has ${CODE_LENGTH} letters and numbers.`,
  );

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
/** Some keypads offer only a comma. Three digits after it are a thousands group instead. */
const DECIMAL_COMMA_NUMBER = /^\d+,\d{1,2}$/;
const UNIT_SUFFIX = /\s?(l\/100\s?km|kms?|litres?|l|hours?|h)$/i;

/**
 * Parses a non-negative quantity as typed: "312.5", "1,250", "12,5" or "80 L". Returns null for
 * anything else, including empty text.
 */
export function parseNumber(text: string): number | null {
  const figure = text.trim().replace(/\s+/g, " ").replace(UNIT_SUFFIX, "");
  if (PLAIN_NUMBER.test(figure)) return Number(figure);
  if (GROUPED_NUMBER.test(figure)) return Number(figure.replace(/[, ]/g, ""));
  if (DECIMAL_COMMA_NUMBER.test(figure)) return Number(figure.replace(",", "."));
  return null;
}

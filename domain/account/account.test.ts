import fc from "fast-check";
import { getActiveDayIndex } from "./activeDays";
import { CODE_ALPHABET, CODE_LENGTH, codeSchema, formatCode } from "./codes";
import { buildSchemeLink, buildWebLink, parseAppLink } from "./links";

const PROPERTY_OPTIONS = { seed: 7 };
const arbitraryCode = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
});

test("a displayed code, retyped in lower case with padding, parses to the code", () => {
  fc.assert(
    fc.property(arbitraryCode, fc.constantFrom(" ", "-", "\u00A0", "\u2013"), (code, separator) => {
      const typedCode = ` ${formatCode(code).replace(" ", separator).toLowerCase()}\n`;
      expect(codeSchema.parse(typedCode)).toBe(code);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(["", "ACDEFGH", "ACDEFGHJK", "ACDE/GHJ"])("%j is not a code", (text) => {
  expect(codeSchema.safeParse(text).success).toBe(false);
});

test("a link parses back from its web form and its scheme form", () => {
  const kinds = fc.constantFrom("signIn", "referral", "sharedTrip");
  fc.assert(
    fc.property(fc.record({ kind: kinds, value: arbitraryCode }), (link) => {
      expect(parseAppLink(buildWebLink("https://links.example/links", link))).toEqual(link);
      expect(parseAppLink(buildSchemeLink(link))).toEqual(link);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a link keeps its meaning when a messaging app appends to it", () => {
  const link = parseAppLink("https://links.example/t/aB3_x-9/?fbclid=a/b#top");
  expect(link).toEqual({ kind: "sharedTrip", value: "aB3_x-9" });
});

test.each([
  "saltbush://oauth?code=/t/abc",
  "https://links.example/privacy",
  "saltbush://r/short",
  "",
])("%j is not an app link", (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test("two instants share an active day exactly when they share a date in Brisbane", () => {
  const dateFormat = new Intl.DateTimeFormat("en-AU", { timeZone: "Australia/Brisbane" });
  const timestamps = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(timestamps, fc.integer({ min: 0, max: 24 }), (first, hourCount) => {
      const second = first + hourCount * 3_600_000;
      expect(getActiveDayIndex(first) === getActiveDayIndex(second)).toBe(
        dateFormat.format(first) === dateFormat.format(second),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

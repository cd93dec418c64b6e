import {
  convertDraftToEntry,
  createDraft,
  journalFormSchema,
  selectNewDraft,
} from "./journalDraft";

const TRIP = { id: "trip", title: "Winter run north" };
const NOW = new Date(2027, 5, 7, 18).getTime();
const draft = { ...createDraft(TRIP, NOW), note: "Emus." };

test.each([
  ["1,250", 1250],
  ["312.5", 312.5],
  [" 80 km ", 80],
  ["", null],
])("reads a distance of %p", (kmText, expected) => {
  expect(convertDraftToEntry({ ...draft, kmText }, NOW).km).toBe(expected);
});

test.each([
  ["two days", /as a number/],
  ["-5", /as a number/],
  ["184,250", /not the odometer reading/],
])("refuses a distance of %p", (kmText, expected) => {
  const { error } = journalFormSchema.safeParse({ ...draft, kmText });
  expect(error.issues[0].message).toMatch(expected);
});

describe("a new entry", () => {
  test("resumes an unfinished one", () => {
    expect(selectNewDraft([draft], TRIP, NOW)).toBe(draft);
  });

  test("adds Follow's distance to today's unfinished one", () => {
    expect(selectNewDraft([draft], TRIP, NOW, 120)).toEqual({ ...draft, kmText: "120" });
  });

  test("does not add Follow's distance to another day's", () => {
    const selected = selectNewDraft([{ ...draft, date: "2027-06-06" }], TRIP, NOW, 120);
    expect(selected).toMatchObject({ date: "2027-06-07", note: "", kmText: "120" });
  });
});

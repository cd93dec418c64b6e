import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { computeTotals, formatLoggedKm, sortEntries } from "./timeline";

const entries = [
  createJournalEntry({ id: "morning", date: "2027-06-08", km: 100, photoKeys: ["a", "b"] }),
  createJournalEntry({ id: "first", date: "2027-06-07", km: 12.5, createdAt: 9 }),
  createJournalEntry({ id: "evening", date: "2027-06-08", km: null, createdAt: 2 }),
];

test("sorts by date, then by creation, newest first", () => {
  expect(sortEntries(entries).map(({ id }) => id)).toEqual(["evening", "morning", "first"]);
});

test("totals the distance, the distinct days and the photos", () => {
  expect(computeTotals(entries)).toEqual({ km: 112.5, dayCount: 2, photoCount: 2 });
});

test.each([
  [1250, "1,250"],
  [312.5, "312.5"],
  [0.1 + 0.2, "0.3"],
  [999.96, "1,000"],
])("formats %p km", (km, expected) => {
  expect(formatLoggedKm(km)).toBe(expected);
});

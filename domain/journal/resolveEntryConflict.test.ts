import fc from "fast-check";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { resolveEntryConflict } from "./resolveEntryConflict";

function resolveEdits(localFields, remoteFields) {
  const base = createJournalEntry({ note: "Emus." });
  return resolveEntryConflict({ ...base, ...localFields }, { ...base, ...remoteFields }, "copy");
}

const createKeys = (prefix, count) => Array.from({ length: count }, (_, index) => prefix + index);

test("takes the note that extends the other", () => {
  expect(resolveEdits({}, { note: "Emus. And a dingo." }).merged.note).toBe("Emus. And a dingo.");
});

test("keeps each phone's new lines, and shared lines once", () => {
  const { merged } = resolveEdits({ note: "Emus.\nFlat tyre." }, { note: "Emus.\nPub dinner." });
  expect(merged.note).toBe("Emus.\nPub dinner.\n\nFlat tyre.");
});

test("records the other phone's date and distance in the note", () => {
  expect(resolveEdits({ km: 310 }, { km: 312.5, date: "2027-06-08" }).merged).toMatchObject({
    km: 310,
    note: "Emus.\n\n(Another phone had 8 June 2027 and 312.5 km.)",
  });
});

test("keeps both entries, and counts the distance once, when the photos exceed the limit", () => {
  const photoKeys = createKeys("local", 12);
  expect(resolveEdits({ photoKeys }, { photoKeys: createKeys("remote", 12) })).toMatchObject({
    copy: { id: "copy", photoKeys, km: null },
  });
});

test("never loses a line or a photo of either phone", () => {
  const fieldsArbitrary = fc.record({
    note: fc.array(fc.constantFrom("Emus.", "Dust", "Dusty road", "")).map((ls) => ls.join("\n")),
    photoKeys: fc.subarray(createKeys("photo", 30), { maxLength: 20 }),
  });
  fc.assert(
    fc.property(fieldsArbitrary, fieldsArbitrary, (local, remote) => {
      const { merged, copy } = resolveEdits(local, remote);
      const survivors = merged ? [merged] : [remote, copy];
      const survivingText = survivors.map(({ note }) => note).join("\n");
      for (const line of `${local.note}\n${remote.note}`.split("\n")) {
        expect(survivingText).toContain(line);
      }
      expect(survivors.flatMap(({ photoKeys }) => photoKeys)).toEqual(
        expect.arrayContaining([...local.photoKeys, ...remote.photoKeys]),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

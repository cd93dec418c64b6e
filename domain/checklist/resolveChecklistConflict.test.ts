import fc from "fast-check";
import { MAX_CHECKLIST_ITEM_COUNT } from "../limits";
import { checklistSchema } from "../schemas/checklist";
import {
  addItem,
  createChecklist,
  removeItem,
  renameChecklist,
  resetChecklist,
  setItemDone,
  setItemText,
} from "./editChecklist";
import { resolveChecklistConflict } from "./resolveChecklistConflict";

const draft = { itineraryId: null, category: "other", title: "Camp" } as const;
const base = createChecklist({ ...draft, itemTexts: ["Awning", "Step", "Gas"] }, 1);
const [awning, step] = base.items;

const mergeVersions = (local, remote) => resolveChecklistConflict(local, remote, "copy").merged;
const listTexts = (checklist) => checklist.items.map(({ text }) => text);

test("keeps both phones' ticks", () => {
  const merged = mergeVersions(
    setItemDone(base, awning.id, true, 2),
    setItemDone(base, step.id, true, 3),
  );
  expect(merged.items.map(({ done }) => done)).toEqual([true, true, false]);
});

test("a reset clears an earlier tick on the other phone", () => {
  const merged = mergeVersions(setItemDone(base, awning.id, true, 2), resetChecklist(base, 3));
  expect(merged.items[0].done).toBe(false);
});

test("an edit replaces the item that the other phone left alone", () => {
  const merged = mergeVersions(setItemText(base, step.id, "Step up"), addItem(base, "Aerial"));
  expect(listTexts(merged)).toEqual(["Awning", "Step up", "Gas", "Aerial"]);
});

test("keeps both edits of one item", () => {
  const merged = mergeVersions(
    setItemText(base, step.id, "Step up"),
    setItemText(base, step.id, "Steps"),
  );
  expect(listTexts(merged)).toEqual(["Awning", "Step up", "Steps", "Gas"]);
});

test("a removed item stays removed", () => {
  const merged = mergeVersions(removeItem(base, step.id), addItem(base, "Aerial"));
  expect(listTexts(merged)).toEqual(["Awning", "Gas", "Aerial"]);
});

test("takes a rename from either phone", () => {
  const renamed = renameChecklist(base, "Van");
  expect([mergeVersions(renamed, base).title, mergeVersions(base, renamed).title]).toEqual([
    "Van",
    "Van",
  ]);
});

test("keeps both checklists when both were renamed", () => {
  const local = renameChecklist(base, "Van");
  expect(resolveChecklistConflict(local, renameChecklist(base, "Tent"), "copy")).toEqual({
    copy: { ...local, id: "copy" },
  });
});

test("keeps both checklists when the merge would exceed the item limit", () => {
  const itemTexts = Array(MAX_CHECKLIST_ITEM_COUNT - 1).fill("Item");
  const large = createChecklist({ ...draft, itemTexts }, 1);
  const { copy } = resolveChecklistConflict(addItem(large, "A"), addItem(large, "B"), "copy");
  expect(listTexts(copy)).toContain("A");
});

test("no sequence of edits loses text that either phone wrote", () => {
  const editsArbitrary = fc.array(fc.tuple(fc.constantFrom("add", "edit", "remove"), fc.nat()));
  const applyEdits = (edits, phoneName) =>
    edits.reduce((checklist, [kind, position], editIndex) => {
      const item = checklist.items[position % checklist.items.length];
      const text = `${phoneName} ${editIndex}`;
      if (kind === "add" || !item) return addItem(checklist, text);
      if (kind === "edit") return setItemText(checklist, item.id, text);
      return removeItem(checklist, item.id);
    }, base);

  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, (localEdits, remoteEdits) => {
      const versions = [applyEdits(localEdits, "local"), applyEdits(remoteEdits, "remote")];
      const writtenTexts = versions.flatMap(listTexts).filter((text) => /\d/.test(text));
      const merged = checklistSchema.parse(mergeVersions(versions[0], versions[1]));
      expect(listTexts(merged)).toEqual(expect.arrayContaining(writtenTexts));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ["an untick", (checklist, now) => setItemDone(checklist, awning.id, false, now)],
  ["a reset", resetChecklist],
])("%s on a phone with a slow clock survives the merge", (_description, clearTick) => {
  const ticked = setItemDone(base, awning.id, true, 2_000);

  expect(mergeVersions(clearTick(ticked, 1_000), ticked).items[0].done).toBe(false);
});

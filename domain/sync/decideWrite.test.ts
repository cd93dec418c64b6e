import { decideWrite } from "./decideWrite";

function createWrite(branchId, sequence, baseRevision, isDeletion = false) {
  return { ownerId: "owner", edit: { branchId, sequence, baseRevision }, isDeletion };
}

function applyWrites(...writes) {
  return writes.reduce((stored, write) => decideWrite(stored, write).metadata, null);
}

test("a write on the current revision is applied", () => {
  const stored = applyWrites(createWrite("a", 1, 0));
  expect(decideWrite(stored, createWrite("b", 1, 1)).metadata.revision).toBe(2);
});

test("a write on an older revision conflicts", () => {
  const stored = applyWrites(createWrite("a", 1, 0), createWrite("b", 1, 1));
  expect(decideWrite(stored, createWrite("c", 1, 1))).toEqual({ action: "conflict", revision: 2 });
});

test("a repeated write is acknowledged with its own revision, also after a later write", () => {
  const stored = applyWrites(createWrite("a", 1, 0), createWrite("b", 1, 1));
  expect(decideWrite(stored, createWrite("a", 1, 0))).toEqual({
    action: "acknowledge",
    revision: 1,
  });
});

test("an edit after a lost reply does not conflict with its own branch", () => {
  const stored = applyWrites(createWrite("a", 1, 0));
  expect(decideWrite(stored, createWrite("a", 2, 0)).action).toBe("apply");
});

test("an edit restores a record that another phone deleted", () => {
  const stored = applyWrites(createWrite("a", 1, 0), createWrite("b", 1, 1, true));
  expect(decideWrite(stored, createWrite("c", 1, 1)).metadata.isDeleted).toBe(false);
});

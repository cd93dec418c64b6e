import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { createChecklist } from "../../domain/checklist/editChecklist";
import { createId } from "../../domain/createId";
import * as limits from "../../domain/limits";
import { checklistSchema } from "../../domain/schemas/checklist";
import { journalEntrySchema } from "../../domain/schemas/journal";
import { OTHER_USER_ID, OWNER_ID, setUpRules } from "../support/setUpRules";

const rules = setUpRules();
const createIds = (count) => Array.from({ length: count }, createId);
const createText = (length) => "a".repeat(length);

const checklist = createChecklist(
  { itineraryId: null, category: "water", title: "Water", itemTexts: ["Filter"] },
  1,
);

describe.each([
  {
    name: "journalEntries",
    schema: journalEntrySchema,
    record: createJournalEntry({ km: null }),
    largestFields: {
      tripTitle: createText(limits.MAX_TITLE_LENGTH),
      note: createText(limits.MAX_JOURNAL_NOTE_LENGTH),
      km: limits.MAX_JOURNAL_ENTRY_KM,
      photoKeys: createIds(limits.MAX_PHOTOS_PER_ENTRY),
    },
    invalidValues: [
      ["id", "other"],
      ["itineraryId", "../trip"],
      ["tripTitle", 7],
      ["date", "2027-13-01"],
      ["note", createText(limits.MAX_JOURNAL_NOTE_LENGTH + 1)],
      ["km", -1],
      ["km", "312"],
      ["km", limits.MAX_JOURNAL_ENTRY_KM + 1],
      ["photoKeys", createIds(limits.MAX_PHOTOS_PER_ENTRY + 1)],
      ["photoKeys", ["../catalog"]],
      ["photoKeys", [{ key: "a" }]],
      ["createdAt", "today"],
      ["updatedAt", 1.5],
      ["premium", true],
    ],
  },
  {
    name: "checklists",
    schema: checklistSchema,
    record: checklist,
    largestFields: {
      itineraryId: createId(),
      title: createText(limits.MAX_TITLE_LENGTH),
      previousTitle: createText(limits.MAX_TITLE_LENGTH),
      items: Array(limits.MAX_CHECKLIST_ITEM_COUNT).fill(checklist.items[0]),
      removedItemIds: createIds(limits.MAX_REMOVED_ITEM_COUNT),
      quantityText: createText(limits.MAX_CHECKLIST_ITEM_LENGTH),
    },
    invalidValues: [
      ["id", "other"],
      ["itineraryId", 7],
      ["category", "snacks"],
      ["title", ""],
      ["title", createText(limits.MAX_TITLE_LENGTH + 1)],
      ["previousTitle", 7],
      ["items", "Filter"],
      ["items", Array(limits.MAX_CHECKLIST_ITEM_COUNT + 1).fill(checklist.items[0])],
      ["removedItemIds", ["a/b"]],
      ["quantityText", createText(limits.MAX_CHECKLIST_ITEM_LENGTH + 1)],
      ["createdAt", -1],
      ["premium", true],
    ],
  },
])("$name", ({ name, schema, record, largestFields, invalidValues }) => {
  const getCollection = (userId) =>
    collection(rules.getFirestore(userId), `users/${OWNER_ID}/${name}`);
  const getReference = (userId) => doc(getCollection(userId), record.id);

  function writeDocument(fields = {}, userId = OWNER_ID) {
    return setDoc(getReference(userId), {
      schemaVersion: 1,
      ownerId: OWNER_ID,
      revision: 1,
      recentEdits: [],
      isDeleted: false,
      record,
      syncedAt: serverTimestamp(),
      ...fields,
    });
  }

  describe("the owner", () => {
    test("creates, updates, lists and deletes a record", async () => {
      await assertSucceeds(writeDocument());
      await assertSucceeds(writeDocument({ revision: 2 }));
      await assertSucceeds(getDocs(getCollection(OWNER_ID)));
      await assertSucceeds(writeDocument({ revision: 3, isDeleted: true, record: null }));
    });

    test("writes the largest values that the schema accepts", async () => {
      await assertSucceeds(
        writeDocument({ record: schema.parse({ ...record, ...largestFields }) }),
      );
    });

    test("cannot change ownerId", async () => {
      await writeDocument();
      await assertFails(writeDocument({ revision: 2, ownerId: OTHER_USER_ID }));
    });

    test.each(invalidValues)("cannot write an invalid %s (case %#)", async (field, value) => {
      await assertFails(writeDocument({ record: { ...record, [field]: value } }));
    });

    test.each(Object.keys(schema.shape))("cannot omit %s", async (field) => {
      const incomplete = { ...record };
      delete incomplete[field];
      await assertFails(writeDocument({ record: incomplete }));
    });
  });

  describe.each([
    ["another user", OTHER_USER_ID],
    ["a signed-out client", null],
  ])("%s", (_description, userId) => {
    test("cannot create a record", async () => {
      await assertFails(writeDocument({}, userId));
    });

    test.each([
      ["read", () => getDoc(getReference(userId))],
      ["list", () => getDocs(getCollection(userId))],
      ["take over", () => writeDocument({ revision: 2, ownerId: OTHER_USER_ID }, userId)],
      ["delete", () => deleteDoc(getReference(userId))],
    ])("cannot %s the record", async (_verb, sendRequest) => {
      await writeDocument();
      await assertFails(sendRequest());
    });
  });
});

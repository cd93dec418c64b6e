import { assertFails } from "@firebase/rules-unit-testing";
import { doc, getDoc, setDoc } from "firebase/firestore";
import { OTHER_USER_ID, OWNER_ID, setUpRules } from "../support/setUpRules";

const rules = setUpRules();
const DOCUMENT_PATH = "unlisted/document";

describe.each([
  ["the owner", OWNER_ID],
  ["another user", OTHER_USER_ID],
  ["a signed-out client", null],
])("in a collection with no rule, %s", (_description, userId) => {
  test("cannot read", async () => {
    await rules.seedDocument(DOCUMENT_PATH, { ownerId: OWNER_ID });
    await assertFails(getDoc(doc(rules.getFirestore(userId), DOCUMENT_PATH)));
  });

  test("cannot write", async () => {
    await assertFails(
      setDoc(doc(rules.getFirestore(userId), DOCUMENT_PATH), { ownerId: OWNER_ID }),
    );
  });
});

import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel, type DocumentData } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { LOOPBACK_HOST } from "../../dev/ports";
import { PORTS, ROOT_DIRECTORY } from "../../dev/stack/settings";

export const OWNER_ID = "owner";
export const OTHER_USER_ID = "other-user";

export function loadRules(projectId: string): Promise<RulesTestEnvironment> {
  const rules = readFileSync(path.join(ROOT_DIRECTORY, "firestore.rules"), "utf8");
  return initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
}

/** Loads firestore.rules into a project of the calling file's own, emptied before each test. */
export function setUpRules() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each denied request, and denials are expected here.
    setLogLevel("silent");
    environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** Returns a client for `userId`, or a signed-out client for null. */
    getFirestore(userId: string | null) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      return context.firestore();
    },
    /** Writes a document as the server does, bypassing the rules. */
    seedDocument(documentPath: string, data: DocumentData) {
      return environment.withSecurityRulesDisabled((context) =>
        context.firestore().doc(documentPath).set(data),
      );
    },
  };
}

import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/stack/settings";
import { CHUNK_COLLECTION } from "../../domain/schemas/catalog";
import indexes from "../../firestore.indexes.json";
import { COLLECTIONS } from "../../functions/src/catalog/editorDocuments";
import { readFixture, readSourceFiles } from "../../tests/support/schemaV1";
import { RECORD_NAMES } from "./recordNames";

/** The modules that write files, and the directory that each writes to. */
const DIRECTORY_BY_WRITER = {
  "app/controllers/catalog/createLocalPart.ts": "catalog",
  "app/controllers/curatedRoutes/createCuratedRouteController.ts": "curatedRoutes",
  "app/controllers/journal/createPhotoController.ts": "uploads",
  "app/services/MediaStore.ts": "media",
  "app/stores/itineraryStorage.ts": "geometry",
};

const readFile = (filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8");
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

function listSegments(fixtureName, getSegment) {
  return new Set(Object.keys(readFixture(fixtureName)).map((key) => getSegment(key.split("/"))));
}

function listFirestoreCollections() {
  const source = [...readSourceFiles("functions/src", "catalog").values()].join("\n");
  return new Set([
    ...listMatches(source, /\.(?:doc|collection)\(\s*["`](\w+)/g),
    ...listMatches(readFile("firestore.rules"), /^ {4}match \S*\/(\w+)\/\S+ \{$/gm),
    ...indexes.fieldOverrides.map(({ collectionGroup }) => collectionGroup),
    ...Object.values(COLLECTIONS),
    CHUNK_COLLECTION,
  ]);
}

test("the fixture has a record of every type", () => {
  expect(listSegments("records", (segments) => segments[2])).toEqual(new Set(RECORD_NAMES));
});

test("the fixture has a file from every module that writes one", () => {
  const writers = [...readSourceFiles("app")]
    .filter(([, text]) => /fileStore\s*\.(write|importFile)\(/.test(text))
    .map(([filePath]) => filePath);
  expect(writers.sort()).toEqual(Object.keys(DIRECTORY_BY_WRITER));
  expect(listSegments("files", (segments) => segments[0])).toEqual(
    new Set(Object.values(DIRECTORY_BY_WRITER)),
  );
});

test("the fixture has a document of every Firestore collection", () => {
  expect(listSegments("firestore", (segments) => segments.at(-2))).toEqual(
    listFirestoreCollections(),
  );
});

test("docs/data-formats.md names every record type and collection", () => {
  const page = readFile("docs/data-formats.md");
  const names = [...RECORD_NAMES, ...listFirestoreCollections()];
  expect(names.filter((name) => !new RegExp(`[\`/]${name}[\`/]`).test(page))).toEqual([]);
});

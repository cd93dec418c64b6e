import { hashContent, isConsoleEdit } from "./editorDocuments";

function markPublished(content) {
  return { ...content, publishedHash: hashContent(content) };
}

const published = markPublished({ name: "One", lat: -25 });
const edited = { ...published, name: "Edited" };

test.each([
  ["a creation by publish", undefined, published, false],
  ["an update by publish", published, markPublished({ name: "Two", lat: -25 }), false],
  ["a mark by a rebuild", edited, { ...edited, validationError: "lat", isEdited: true }, false],
  ["a creation in the console", undefined, { name: "New" }, true],
  ["an update in the console", published, edited, true],
  ["an edit that is typed back to the published value", edited, published, true],
  ["a deletion", published, undefined, true],
])("isConsoleEdit classifies %s", (_description, before, after, expected) => {
  expect(isConsoleEdit(before, after)).toBe(expected);
});

test("the content hash ignores key order", () => {
  expect(hashContent({ a: 1, b: { c: 2, d: 3 } })).toBe(hashContent({ b: { d: 3, c: 2 }, a: 1 }));
});

import { scrubCrashReport } from "./scrubCrashReport";

function createEvent(type: string, value: string) {
  const frames = [{ function: "saveEntry", lineno: 12, vars: { note: "Camped by the creek" } }];
  return { type: undefined, exception: { values: [{ type, value, stacktrace: { frames } }] } };
}

test.each([
  ["a position", "-29.6487"],
  ["an e-mail address", "kim@example.com"],
  ["a token", "eyJhbGciOiJSUzI1NiJ9"],
  ["a sign-in code", "482913"],
  ["a link", "https://links.example.com/trip/abcdef"],
  ["quoted text", '"Camped by the creek"'],
])("removes %s from an engine error's message", (_description, value) => {
  const report = scrubCrashReport(createEvent("TypeError", `Invalid value ${value}`));
  expect(report.exception.values[0].value).toBe("Invalid value [redacted]");
});

test("removes journal text from an application error's message and local variables", () => {
  const report = scrubCrashReport(createEvent("Error", "Cannot save: Camped by the creek"));
  expect(JSON.stringify(report)).not.toContain("creek");
});

test("drops the user, request, breadcrumbs, extra data and device name", () => {
  const report = scrubCrashReport({
    type: undefined,
    message: "private",
    user: { email: "private@example.com" },
    request: { url: "https://example.com/private" },
    breadcrumbs: [{ message: "private" }],
    extra: { note: "private" },
    contexts: { device: { name: "private phone", model: "Pixel 9" } },
  });
  expect(JSON.stringify(report)).not.toContain("private");
});

test("keeps the type, message and stack trace of an engine error", () => {
  const message = "Cannot read property 'stops' of undefined";
  expect(scrubCrashReport(createEvent("TypeError", message)).exception.values[0]).toMatchObject({
    type: "TypeError",
    value: message,
    stacktrace: { frames: [{ function: "saveEntry", lineno: 12 }] },
  });
});

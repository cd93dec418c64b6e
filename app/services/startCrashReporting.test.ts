import * as Sentry from "@sentry/react-native";
import { scrubCrashReport } from "./scrubCrashReport";
import { startCrashReporting } from "./startCrashReporting";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = "https://key@sentry.example.com/1";

test("starts Sentry with the scrubber", () => {
  startCrashReporting(DSN);
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: scrubCrashReport }),
  );
});

test("sends a reported error to Sentry", () => {
  const error = new Error("Write failed");
  startCrashReporting(DSN)(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test("does not throw when Sentry fails to start", () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.mocked(Sentry.init).mockImplementationOnce(() => {
    throw new Error("Native module unavailable");
  });
  expect(() => startCrashReporting(DSN)).not.toThrow();
});

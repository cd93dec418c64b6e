import * as Sentry from "@sentry/react-native";
import { scrubCrashReport } from "./scrubCrashReport";

/** Starts Sentry and returns the app's `reportError`. A failure to start never stops the app. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  try {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crash reports bypass `beforeSend`, and breadcrumbs hold URLs and control labels.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashReport,
    });
  } catch (error) {
    console.warn("Sentry failed to start, so crash reporting is disabled.", error);
  }
  return (error) => void Sentry.captureException(error);
}

import type { DownloadState } from "../schemas/download";
import type { Finding } from "./findings";

type OfflineFinding = Omit<Finding, "id" | "topic">;

const IN_PROGRESS: OfflineFinding = {
  severity: "warning",
  title: "Still downloading",
  message: "Keep the app open, with signal, until it finishes.",
};

const FINDINGS: Record<DownloadState, OfflineFinding> = {
  none: {
    severity: "warning",
    title: "Not downloaded",
    message: "The maps won't load without signal.",
    fixes: [{ kind: "download", label: "Download the trip" }],
  },
  queued: IN_PROGRESS,
  downloading: IN_PROGRESS,
  failed: {
    severity: "warning",
    title: "The download didn't finish",
    message: "Try again while you have signal.",
    fixes: [{ kind: "download", label: "Download again" }],
  },
  stale: {
    severity: "warning",
    title: "The download is out of date",
    message: "The trip has changed since you downloaded it.",
    fixes: [{ kind: "download", label: "Download again" }],
  },
  ready: {
    severity: "ok",
    title: "Ready offline",
    message: "Maps, route and stops are on this phone.",
  },
};

export function checkOffline(state: DownloadState): Finding {
  return { id: "offline", topic: "offline", ...FINDINGS[state] };
}

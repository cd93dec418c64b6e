import type { DownloadFailure, DownloadState } from "../../domain/schemas/download";
import type { IconName } from "../components/Common/Icon";
import type { Tone } from "./colors";

export const DOWNLOAD_STATES: Record<DownloadState, { label: string; icon: IconName; tone: Tone }> =
  {
    none: { label: "Not downloaded", icon: "cloud-download-outline", tone: "neutral" },
    queued: { label: "Waiting to download", icon: "cloud-clock", tone: "info" },
    downloading: { label: "Downloading", icon: "cloud-download", tone: "info" },
    ready: { label: "Ready offline", icon: "cloud-done", tone: "success" },
    failed: { label: "Download failed", icon: "cloud-alert", tone: "danger" },
    stale: { label: "Download out of date", icon: "cloud-refresh", tone: "warning" },
  };

export const DOWNLOAD_FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  network: "We couldn't reach Saltbush for the roads and places. Try again with better signal.",
  stalled: "Nothing arrived for a minute. Try again with better signal or on Wi-Fi.",
  empty_region: "The map came back empty. Try again.",
  map_service: "The map couldn't be fetched. Check your signal and try again.",
  pack_limit: "This phone can't hold more maps. Remove another download and try again.",
  storage: "This phone is out of space. Free some and try again.",
  unrouted_legs: "Some legs have no road route yet. Try again once they do.",
  missing_data: "Part of this download is missing from the phone. Try again while you have signal.",
  unexpected: "Something went wrong. Try again.",
};

import type { IconName } from "../components/Common/Icon";
import type { Tone } from "./colors";

export const UPLOAD_STATES = {
  waiting: { label: "Waiting to upload", icon: "time", tone: "neutral" },
  uploading: { label: "Uploading", icon: "arrow-up", tone: "info" },
  failed: { label: "Upload failed", icon: "alert", tone: "danger" },
  uploaded: { label: "Uploaded", icon: "cloud-done", tone: "success" },
} as const satisfies Record<string, { label: string; icon: IconName; tone: Tone }>;

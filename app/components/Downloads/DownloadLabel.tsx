import type { DownloadState } from "../../../domain/schemas/download";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useDownloadPercent } from "../../hooks/Downloads/useDownloadState";

interface DownloadLabelProps {
  state: DownloadState;
}

function RunningLabel() {
  return `${DOWNLOAD_STATES.downloading.label} ${useDownloadPercent()}%`;
}

/** The state's text, for use inside an AppText. A progress event renders nothing above it. */
export function DownloadLabel({ state }: DownloadLabelProps) {
  const isOnline = useIsOnline();
  if (state === "downloading") return <RunningLabel />;
  return state === "queued" && !isOnline ? "Waiting for signal" : DOWNLOAD_STATES[state].label;
}

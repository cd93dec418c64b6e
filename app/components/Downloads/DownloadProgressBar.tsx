import { useDownloadPercent } from "../../hooks/Downloads/useDownloadState";
import { ProgressBar } from "../Common/ProgressBar";

export function DownloadProgressBar() {
  return (
    <ProgressBar progress={useDownloadPercent() / 100} label="Download progress" tone="info" />
  );
}

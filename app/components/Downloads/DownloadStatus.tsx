import { DOWNLOAD_STATES } from "../../constants/downloads";
import { useDownloadState } from "../../hooks/Downloads/useDownloadState";
import { Tag } from "../Common/Tag";

interface DownloadStatusProps {
  tripId: string;
}

export function DownloadStatus({ tripId }: DownloadStatusProps) {
  return <Tag {...DOWNLOAD_STATES[useDownloadState(tripId)]} />;
}

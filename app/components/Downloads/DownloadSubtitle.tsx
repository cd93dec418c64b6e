import { DOWNLOAD_STATES } from "../../constants/downloads";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { useDownloadState } from "../../hooks/Downloads/useDownloadState";
import { AppText } from "../Common/AppText";
import { DownloadLabel } from "./DownloadLabel";

interface DownloadSubtitleProps {
  tripId: string;
  prefix: string;
}

/** A header subtitle such as "Mon 7 June · Ready offline". A longer state stands alone. */
export function DownloadSubtitle({ tripId, prefix }: DownloadSubtitleProps) {
  const state = useDownloadState(tripId);
  const isNarrow = useIsNarrow();
  if (state === "none") return prefix;
  const { tone } = DOWNLOAD_STATES[state];
  return (
    <>
      {state === "ready" && !isNarrow && `${prefix} · `}
      <AppText
        variant="label"
        tone={tone === "neutral" ? "muted" : tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        tabular
      >
        <DownloadLabel state={state} />
      </AppText>
    </>
  );
}

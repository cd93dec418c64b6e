import type { ReactNode } from "react";

import { MAX_FONT_SCALE } from "../../constants/typography";
import { MaxFontScaleContext } from "../../contexts/MaxFontScaleContext";

interface CompactTextProps {
  children: ReactNode;
}

/** Limits the text below it to MAX_FONT_SCALE.compact, for content that cannot scroll away. */
export function CompactText({ children }: CompactTextProps) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>{children}</MaxFontScaleContext>;
}

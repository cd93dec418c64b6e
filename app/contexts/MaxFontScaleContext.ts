import { createContext } from "react";
import { MAX_FONT_SCALE } from "../constants/typography";

/** The default limit on the system text size, for every AppText below the provider. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.standard);

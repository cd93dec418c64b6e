import { createContext } from "react";
import { TOUCH_TARGET } from "../constants/layout";

/** The minimum size of a Button or IconButton, in points, including those in sheets and dialogs. */
export const MinTouchTargetContext = createContext<number>(TOUCH_TARGET.standard);

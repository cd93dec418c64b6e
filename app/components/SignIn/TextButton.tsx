import type { ComponentProps } from "react";
import { OVERLAY_COLORS } from "../../constants/colors";
import { Button } from "../Common/Button";

type TextButtonProps = Omit<ComponentProps<typeof Button>, "variant" | "size" | "color">;

/** A secondary action on the night landscape. */
export function TextButton(props: TextButtonProps) {
  return <Button {...props} variant="plain" size="small" color={OVERLAY_COLORS.text} />;
}

import { Dimensions, type TextProps } from "react-native";

/** The part of a React fiber that is read here. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** React Native for Web drops the font scaling props, so they are read from the React tree. */
function findTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  const props: TextProps = {};
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return props;
}

function scaleText(element: HTMLElement, fontScale: number) {
  element.dataset.fontScaled = "true";
  const { allowFontScaling = true, maxFontSizeMultiplier } = findTextProps(element);
  if (!allowFontScaling) return;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
  if (lineHeight !== "normal")
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
}

/** Scales text as a phone's text size setting does, and reports the scale through Dimensions. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const selector = ":is([dir=auto], [dir=auto] span, input, textarea):not([data-font-scaled])";
  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>(selector).forEach((text) => scaleText(text, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
}

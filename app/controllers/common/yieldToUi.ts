/** Resolves on a later tick, after `delayMs`, so that the screen can render meanwhile. */
export function yieldToUi(delayMs = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

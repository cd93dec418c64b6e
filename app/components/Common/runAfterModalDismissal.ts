/** Several frames. On a phone, `requestAnimationFrame` is a 0 ms timer and waits for none. */
const DISMISSAL_DELAY_MS = 50;

/**
 * Call right after closing a sheet or dialog. Until its dismissal ends, iOS cannot reliably present
 * another modal, a picker or the share sheet, or dismiss the modal below it.
 */
export function runAfterModalDismissal(action: () => void): void {
  setTimeout(action, DISMISSAL_DELAY_MS);
}

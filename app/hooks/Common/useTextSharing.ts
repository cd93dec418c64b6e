import { useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";

/** Returns a function that opens the share sheet, or shows `failureMessage`. It never rejects. */
export function useTextSharing(failureMessage = "Couldn't open the share sheet. Try again.") {
  const { shareText, reportError } = useServices();
  const { showToast } = useToast();
  return (text: string) =>
    shareText(text).catch((error: unknown) => {
      reportError(error);
      showToast({ message: failureMessage });
    });
}

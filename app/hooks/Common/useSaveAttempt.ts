import { useCallback } from "react";
import { StopLimitError } from "../../../domain/itinerary/legs";
import { MAX_STOP_COUNT } from "../../../domain/limits";
import { useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";

/** Returns a function that awaits a local write, shows its failure and resolves to its success. */
export function useSaveAttempt() {
  const { reportError } = useServices();
  const { showToast } = useToast();
  return useCallback(
    async (write: Promise<unknown>): Promise<boolean> => {
      try {
        await write;
        return true;
      } catch (error) {
        if (error instanceof StopLimitError) {
          showToast({
            message: `A trip holds ${MAX_STOP_COUNT} stops. Start another for the rest.`,
          });
        } else {
          reportError(error);
          showToast({ message: "That wasn't saved. Free some space on this phone and try again." });
        }
        return false;
      }
    },
    [reportError, showToast],
  );
}

import { BackendError, runRequest } from "../../app/services/runRequest";

const MAX_ATTEMPT_COUNT = 10;

/**
 * Repeats a request after a transient error, as the app does. The Firestore emulator can fail a
 * contended transaction with an error that the Admin SDK does not retry.
 */
export async function retryRequest(sendRequest, attemptCount = 1) {
  try {
    return await runRequest(sendRequest);
  } catch (error) {
    const isTransient = error instanceof BackendError && !error.isRejection;
    if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return retryRequest(sendRequest, attemptCount + 1);
  }
}

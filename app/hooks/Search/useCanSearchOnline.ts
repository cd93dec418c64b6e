import { useAccount } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../Common/useIsOnline";

/** `searchPlaces` needs a connection and an ID token. */
export function useCanSearchOnline(): boolean {
  const isSignedIn = useAccount().accountId !== null;
  return useIsOnline() && isSignedIn;
}

import { useIsOnline } from "../Common/useIsOnline";
import { useIsSignedIn } from "../SignIn/useIsSignedIn";

/** `searchPlaces` needs a connection and an ID token. */
export function useCanSearchOnline(): boolean {
  const isSignedIn = useIsSignedIn();
  return useIsOnline() && isSignedIn;
}

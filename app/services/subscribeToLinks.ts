import { addEventListener, getInitialURL } from "expo-linking";

/** Calls `listener` with the URL that launched the app, if any, and with each later one. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  void getInitialURL().then((url) => url && listener(url));
  const subscription = addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

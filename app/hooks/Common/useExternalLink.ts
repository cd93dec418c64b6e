import { openURL } from "expo-linking";

import { useToast } from "../../contexts/ToastContext";

/** Opens the browser, another app or the dialler, and shows a toast when the phone cannot. */
export function useExternalLink() {
  const { showToast } = useToast();
  function openOrShowFailure(url: string, message: string) {
    openURL(url).catch(() => showToast({ message }));
  }
  return {
    openUrl: (url: string) => openOrShowFailure(url, "Couldn't open that page on this phone."),
    openApp: (url: string, appName: string) =>
      openOrShowFailure(url, `Couldn't open ${appName}. Check that it is installed.`),
    callPhone: (phone: string) =>
      openOrShowFailure(
        `tel:${phone.replace(/[^\d+]/g, "")}`,
        `Couldn't start the call. Dial ${phone}.`,
      ),
  };
}

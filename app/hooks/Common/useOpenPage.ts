import { openURL } from "expo-linking";
import { PAGE_PATHS } from "../../../domain/account/links";
import { useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";

/** Returns a function that opens one of the links function's pages in the browser. */
export function useOpenPage(): (page: keyof typeof PAGE_PATHS) => void {
  const { linkOrigin } = useServices();
  const { showToast } = useToast();
  return (page) => {
    openURL(linkOrigin + PAGE_PATHS[page]).catch(() =>
      showToast({ message: "Couldn't open your browser." }),
    );
  };
}

import { PAGE_PATHS } from "../../../domain/account/links";
import { useServices } from "../../contexts/RuntimeContext";
import { useExternalLink } from "./useExternalLink";

/** Returns a function that opens one of the links function's pages in the browser. */
export function useOpenPage(): (page: keyof typeof PAGE_PATHS) => void {
  const { linkOrigin } = useServices();
  const { openUrl } = useExternalLink();
  return (page) => openUrl(linkOrigin + PAGE_PATHS[page]);
}

import type { createPreviewServices } from "./createPreviewServices";

/** Lets browser tests, screenshot scenarios and the developer console drive the fakes. */
export interface PreviewControls {
  services: ReturnType<typeof createPreviewServices>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

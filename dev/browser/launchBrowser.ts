import { chromium, type Browser } from "playwright-core";
import { findChromium } from "../stack/prerequisites";

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // MapLibre needs WebGL, which SwiftShader provides on a machine with no GPU.
    args: ["--enable-unsafe-swiftshader", "--disable-quic"],
  });
}

import type { Preview, PreviewOptions } from "../browser/openPreview";

export interface ScenarioContext extends Preview {
  /** Saves the screen as `<scenario name>-<state>-<width>-<theme>.png`. */
  captureScreen(state: string): Promise<void>;
}

/** One visit to the app. Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario extends Pick<PreviewOptions, "account" | "position" | "path"> {
  name: string;
  run(context: ScenarioContext): Promise<void>;
}

import { create, type ReactTestRenderer, type ReactTestRendererNode } from "react-test-renderer";
import { App } from "../../app/App";
import { waitUntil } from "../../dev/stack/waitUntil";
import type { TestDevice } from "../support/renderApp";
import { measureWork, type Work } from "./measureWork";

const MAP_LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 240 } } };

const OFFLINE_IDLE_MS = 200;
/** Longer than the sync queue's debounce, so that a save's upload counts as part of its work. */
const ONLINE_IDLE_MS = 1_500;

function listLabels(node: ReactTestRendererNode): string[] {
  if (typeof node === "string") return [node];
  const { accessibilityLabel = "", testID = "" } = node.props;
  return [accessibilityLabel, testID, ...(node.children ?? []).flatMap(listLabels)];
}

/** Drives the app without Testing Library, which needs the `act` that production React lacks. */
export class MeasuredApp {
  private renderer: ReactTestRenderer;
  private idleMs: number;

  constructor(readonly device: TestDevice) {}

  /** Matches texts, accessibility labels and test ids, on covered screens too. */
  hasLabel(pattern: RegExp): boolean {
    const nodes = [this.renderer.toJSON() ?? []].flat();
    return nodes.flatMap(listLabels).some((label) => pattern.test(label));
  }

  launch(expectedLabel: RegExp, { isOnline = false } = {}): Promise<Work> {
    this.device.startProcess({ isOnline });
    this.idleMs = isOnline ? ONLINE_IDLE_MS : OFFLINE_IDLE_MS;
    return this.measure(expectedLabel, () => {
      const options = { unstable_isConcurrent: true };
      this.renderer = create(<App services={this.device.services} />, options);
    });
  }

  async kill(): Promise<void> {
    this.renderer.unmount();
    await waitUntil("the app to unmount", () => this.renderer.toJSON() === null);
    await this.device.kill();
  }

  measure(expectedLabel: RegExp, startWork: () => void): Promise<Work> {
    return measureWork(startWork, () => this.hasLabel(expectedLabel), this.idleMs).catch(
      (cause) => {
        throw new Error(`Waiting for ${expectedLabel} failed.`, { cause });
      },
    );
  }

  /** The outermost element on the newest screen that has the label or test id, and the handler. */
  findHandler(pattern: RegExp, handlerName: string): (event?: unknown) => void {
    const nodes = this.renderer.root.findAll(
      ({ props }) =>
        props[handlerName] && pattern.test(props.accessibilityLabel ?? props.testID ?? props.label),
      { deep: false },
    );
    if (nodes.length === 0) throw new Error(`No element matches ${pattern} with ${handlerName}.`);
    return nodes[nodes.length - 1].props[handlerName];
  }

  press(buttonLabel: RegExp, expectedLabel: RegExp): Promise<Work> {
    return this.measure(expectedLabel, this.findHandler(buttonLabel, "onPress"));
  }

  /** Lays out the newest map, which then builds its sources and markers. */
  async layOutMap(): Promise<Work> {
    const layOutFrame = this.findHandler(/^map$/, "onLayout");
    const frameWork = await this.measure(/^mapbox-map$/, () => layOutFrame(MAP_LAYOUT_EVENT));
    const layOutMap = this.findHandler(/^mapbox-map$/, "onLayout");
    const loadStyle = this.findHandler(/^mapbox-map$/, "onDidFinishLoadingStyle");
    const mapWork = await this.measure(/^Pin \d/, () => {
      layOutMap(MAP_LAYOUT_EVENT);
      loadStyle();
    });
    return {
      updateMs: frameWork.updateMs + mapWork.updateMs,
      longestBlockMs: Math.max(frameWork.longestBlockMs, mapWork.longestBlockMs),
      totalMs: frameWork.totalMs + mapWork.totalMs,
    };
  }
}

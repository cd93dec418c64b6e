export interface Lifecycle {
  /** Reads local storage only. */
  load?(): Promise<void>;
  /** Starts background work; returns the function that stops it. */
  start?(): () => void;
}

/** Loads and starts `controllers` in order, and stops them in reverse order. */
export function combineLifecycles(controllers: readonly Lifecycle[]): Required<Lifecycle> {
  return {
    async load() {
      for (const controller of controllers) await controller.load?.();
    },
    start() {
      const stopFunctions = controllers.map((controller) => controller.start?.()).reverse();
      return () => stopFunctions.forEach((stop) => stop?.());
    },
  };
}

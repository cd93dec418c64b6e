import { DeviceEventEmitter, NativeModules } from "react-native";

const { RNMBXModule, RNMBXOfflineModule } = NativeModules;

/**
 * Stands in for RNMBXOfflineModule below the real JavaScript wrapper. Its payloads follow
 * `_makeRegionStatusPayload` in the wrapper's Swift and Kotlin sources.
 */
export class NativeTileStore {
  readonly createdPacks = [];
  readonly resumedNames: string[] = [];
  /** The stored counts of each region. Null until its first progress. */
  readonly progressByName = new Map();
  /** Runs inside `createPack`, before the wrapper accepts events. */
  onCreate: (name: string) => void = () => {};

  constructor() {
    // The bundled mock capitalises this value; the native modules do not.
    RNMBXModule.OfflinePackDownloadState.Complete = "complete";
    const toNativePack = (name: string) => ({ metadata: JSON.stringify({ name }) });
    Object.assign(RNMBXOfflineModule, {
      createPack: async (options) => {
        this.createdPacks.push(options);
        this.progressByName.set(options.name, null);
        this.onCreate(options.name);
        return toNativePack(options.name);
      },
      getPacks: async () => [...this.progressByName.keys()].map(toNativePack),
      getPackStatus: async (name: string) => this.createPayload(name, "unknown"),
      resumePackDownload: async (name: string) => void this.resumedNames.push(name),
      deletePack: async (name: string) => void this.progressByName.delete(name),
    });
  }

  storeProgress(name: string, completed: number, required: number): void {
    this.progressByName.set(name, { completed, required });
  }

  emitProgress(name: string, completed: number, required: number): void {
    this.storeProgress(name, completed, required);
    this.emitPayload(this.createPayload(name, "active"));
  }

  emitPayload(payload): void {
    DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Progress, { payload });
  }

  emitError(name: string, message: string): void {
    DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Error, { payload: { name, message } });
  }

  private createPayload(name: string, state: string) {
    const progress = this.progressByName.get(name);
    if (!progress) return { name, state, percentage: null };
    const { completed, required } = progress;
    return {
      name,
      state: completed === required ? "complete" : state,
      percentage: (100 * completed) / required,
      completedResourceCount: completed,
      completedResourceSize: completed * 1_000,
      erroredResourceCount: 0,
      loadedResourceCount: completed,
      loadedResourceSize: completed * 1_000,
      requiredResourceCount: required,
    };
  }
}

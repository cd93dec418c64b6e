import { act, render, type RenderResult } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { deleteApp } from "firebase/app";
import { getReactNativePersistence, signInWithCustomToken } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { Linking } from "react-native";
import { App } from "../../app/App";
import type { AppServices } from "../../app/services/AppServices";
import { createPhoneServices } from "../../app/services/createPhoneServices";
import { connectEmulators } from "../../dev/connectEmulators";
import { createDevServices } from "../../dev/createDevServices";
import { computeNodeSha256 } from "../../dev/fakes/computeNodeSha256";
import { createFakeDrivingAlerts } from "../../dev/fakes/createFakeDrivingAlerts";
import { createFakeLocation } from "../../dev/fakes/createFakeLocation";
import { createFakeOfflineMaps } from "../../dev/fakes/createFakeOfflineMaps";
import { createFakePhotoPicker, readFakePhoto } from "../../dev/fakes/createFakePhotoPicker";
import { createFakeSharing } from "../../dev/fakes/createFakeSharing";
import { createMemoryFileStore } from "../../dev/fakes/createMemoryFileStore";
import { createMemoryKeyValueStore } from "../../dev/fakes/createMemoryKeyValueStore";
import { resolveAccount, type AccountOption, type TestAccount } from "../../dev/stack/accounts";
import { PORTS } from "../../dev/stack/settings";
import { DeviceNetwork, type RequestInterceptor } from "./DeviceNetwork";

interface LaunchOptions {
  isOnline?: boolean;
  /** The connection is up but no request is ever answered. */
  isStalled?: boolean;
  /** The deep link that opens the app. */
  initialUrl?: string;
}

export interface DeviceOptions extends LaunchOptions {
  /** Defaults to a new free account. */
  account?: AccountOption;
  /** Replaces services on every launch. */
  services?: Partial<AppServices>;
}

const runningDevices = new Set<TestDevice>();

beforeEach(() => {
  // Emulator responses update the app at any moment, as on a phone, so no act() can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const device of runningDevices) await device.kill();
});

/** After `signal` aborts, calls never settle: a killed process writes nothing more. */
function bindToProcess<Store extends object>(store: Store, signal: AbortSignal): Store {
  return new Proxy(store, {
    get: (target, name) => (signal.aborted ? () => new Promise(() => {}) : target[name]),
  });
}

/** A phone with its own storage and network, running the real app against the emulators. */
export class TestDevice {
  readonly keyValueStore = createMemoryKeyValueStore();
  readonly fileStore = createMemoryFileStore(
    async (uri) => readFakePhoto(uri) ?? new File(uri).bytes(),
  );
  readonly photoPicker = createFakePhotoPicker();
  readonly location = createFakeLocation();
  readonly drivingAlerts = createFakeDrivingAlerts();
  /** Everything that the app passed to `reportError`. */
  readonly reportedErrors: unknown[] = [];
  /** The queries of the current launch. The global `screen` is the most recent launch's. */
  screen: RenderResult;
  services: ReturnType<TestDevice["createServices"]>;

  private readonly appName = randomUUID();
  private isOnline = true;
  private network: DeviceNetwork;
  private process: AbortController;

  constructor(
    readonly account: TestAccount | null,
    private readonly serviceOverrides: Partial<AppServices> = {},
  ) {}

  /** Stores `account`'s session on the device, as an earlier sign-in would have. */
  async storeSession(account: TestAccount): Promise<void> {
    const { auth } = this.connectFirebase(new DeviceNetwork(true), this.keyValueStore);
    await signInWithCustomToken(auth, account.customToken);
    await deleteApp(auth.app);
  }

  /** Creates the network and the services of a launch, and renders nothing. */
  startProcess({ isOnline = this.isOnline, isStalled, initialUrl }: LaunchOptions = {}): void {
    this.isOnline = isOnline;
    this.network = new DeviceNetwork(isOnline);
    if (isStalled) this.interceptRequests(() => new Promise(() => {}));
    this.process = new AbortController();
    this.services = this.createServices();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
    runningDevices.add(this);
  }

  async launch(options: LaunchOptions = {}): Promise<void> {
    this.startProcess(options);
    this.screen = render(<App services={this.services} />);
    await act(async () => options.isStalled || this.services.firebase.auth.authStateReady());
  }

  /** Ends the app at once. Only what it has already stored survives. */
  async kill(): Promise<void> {
    if (!runningDevices.delete(this)) return;
    this.process.abort();
    this.screen?.unmount();
    this.network.setOnline(false);
    await deleteApp(this.services.firebase.auth.app);
  }

  async relaunch(options?: LaunchOptions): Promise<void> {
    await this.kill();
    await this.launch(options);
  }

  /** False is airplane mode: the app is told that it is offline, and every request fails. */
  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    await act(async () => this.network.setOnline(isOnline));
  }

  /** Delays, fails or observes this launch's requests. Null removes the interceptor. */
  interceptRequests(interceptor: RequestInterceptor | null): void {
    this.network.interceptor = interceptor;
  }

  private connectFirebase(network: DeviceNetwork, keyValueStore: AppServices["keyValueStore"]) {
    const persistence = getReactNativePersistence(keyValueStore);
    return connectEmulators({
      host: network.host,
      ports: PORTS,
      persistence,
      appName: this.appName,
    });
  }

  private createServices() {
    const keyValueStore = bindToProcess(this.keyValueStore, this.process.signal);
    const devServices = createDevServices({
      ...createPhoneServices(),
      firebase: this.connectFirebase(this.network, keyValueStore),
      keyValueStore,
      fileStore: bindToProcess(this.fileStore, this.process.signal),
      computeSha256: computeNodeSha256,
      subscribeToNetwork: this.network.subscribe,
      ...createFakeSharing(),
      offlineMaps: createFakeOfflineMaps(keyValueStore),
      location: this.location,
      photoPicker: this.photoPicker,
      drivingAlerts: this.drivingAlerts,
    });
    return {
      ...devServices,
      reportError: (error: unknown) => void this.reportedErrors.push(error),
      ...this.serviceOverrides,
    };
  }
}

/** Creates a device without launching the app, so that a test can fill its storage first. */
export async function createDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const account = await resolveAccount(options.account);
  const device = new TestDevice(account, options.services);
  if (account) await device.storeSession(account);
  return device;
}

/** Launches the app on a new device. */
export async function renderApp(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = await createDevice(options);
  await device.launch(options);
  return device;
}

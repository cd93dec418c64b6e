import { mkdirSync, rmSync, watch } from "node:fs";
import path from "node:path";
import { startIdentityProvider } from "../identity/startIdentityProvider";
import { startInbox } from "../inbox/startInbox";
import { LOOPBACK_HOST, type Ports } from "../ports";
import {
  copyFunctionsSettings,
  EMULATORS_READY_TEXT,
  FUNCTIONS_BUNDLE_PATH,
  startEmulators,
} from "./emulators";
import { buildFunctions, watchFunctions } from "./functionsBundle";
import { METRO_READY_TEXT, startPhoneMetro, startPreviewMetro } from "./metro";
import { assertEmulatorPrerequisites, assertPortIsFree } from "./prerequisites";
import { startProcessGroup, type ProcessGroup } from "./ProcessGroup";
import { EMULATOR_ENVIRONMENT, PORTS, ROOT_DIRECTORY, RUN_DIRECTORY } from "./settings";

interface StackOptions {
  hasPreview: boolean;
  hasPhone: boolean;
  watchesFunctions: boolean;
  /** This computer's LAN address. Without it, every server listens on loopback. */
  lanHost?: string;
}

/** The local servers that development and the tests run against. */
export class Stack {
  private readonly resources: { stop(): Promise<void> }[] = [];
  private readonly servers: ProcessGroup[] = [];

  async start(options: StackOptions): Promise<void> {
    const publicHost = options.lanHost ?? LOOPBACK_HOST;
    const bindHost = options.lanHost ? "0.0.0.0" : LOOPBACK_HOST;
    assertEmulatorPrerequisites();
    await assertPortsAreFree(options);

    rmSync(RUN_DIRECTORY, { recursive: true, force: true });
    mkdirSync(RUN_DIRECTORY, { recursive: true });
    copyFunctionsSettings(publicHost);
    await buildFunctions(FUNCTIONS_BUNDLE_PATH);
    if (options.watchesFunctions) await this.watchFunctionsDirectory(publicHost);

    this.resources.push(await startInbox({ smtpPort: PORTS.smtp, httpPort: PORTS.inbox }));
    this.resources.push(
      await startIdentityProvider({ bindHost, publicHost, port: PORTS.identity }),
    );
    await Promise.all([
      this.addServer(startEmulators(bindHost), EMULATORS_READY_TEXT),
      options.hasPreview && this.addServer(startPreviewMetro(), METRO_READY_TEXT),
      options.hasPhone &&
        this.addServer(startPhoneMetro(publicHost, Boolean(options.lanHost)), METRO_READY_TEXT),
    ]);
  }

  /** Publishes `datasetDirectory`, or the seed, to the Firestore emulator. */
  async publishCatalog(datasetDirectory?: string): Promise<void> {
    const datasetArgs = datasetDirectory ? ["--dataset", datasetDirectory] : [];
    const publisher = startProcessGroup({
      name: "catalog",
      command: "npm",
      args: ["run", "--silent", "catalog", "--", "publish", ...datasetArgs],
      environment: EMULATOR_ENVIRONMENT,
      isEchoed: true,
    });
    this.resources.push(publisher);
    if ((await publisher.exited) !== 0) throw publisher.createExitError();
  }

  /** Rejects as soon as one of the servers exits. */
  async waitForServerExit(): Promise<never> {
    const exits = this.servers.map((server) => server.exited.then(() => server));
    throw (await Promise.race(exits)).createExitError();
  }

  async stop(): Promise<void> {
    await Promise.allSettled(this.resources.map((resource) => resource.stop()));
  }

  private addServer(server: ProcessGroup, readyText: string): Promise<void> {
    this.resources.push(server);
    this.servers.push(server);
    return server.waitForOutput(readyText);
  }

  private async watchFunctionsDirectory(publicHost: string): Promise<void> {
    const settingsWatcher = watch(path.join(ROOT_DIRECTORY, "functions"), (_event, fileName) => {
      if (fileName?.endsWith(".local")) copyFunctionsSettings(publicHost);
    });
    this.resources.push({ stop: async () => settingsWatcher.close() });
    this.resources.push(await watchFunctions(FUNCTIONS_BUNDLE_PATH));
  }
}

async function assertPortsAreFree({ hasPreview, hasPhone }: StackOptions): Promise<void> {
  const { preview, phone, ...backendPorts } = PORTS;
  const ports: Partial<Ports> = {
    ...backendPorts,
    ...(hasPreview && { preview }),
    ...(hasPhone && { phone }),
  };
  for (const [name, port] of Object.entries(ports)) {
    await assertPortIsFree(name, LOOPBACK_HOST, port);
  }
}

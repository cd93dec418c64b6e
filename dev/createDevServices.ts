import type { AppServices } from "../app/services/AppServices";
import { FUNCTIONS_REGION } from "../domain/schemas/contract";
import type { EmulatorConnection } from "./connectEmulators";
import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakeMediaStore } from "./fakes/createFakeMediaStore";
import { createFakeWeather } from "./fakes/createFakeWeather";
import { PROJECT_ID } from "./ports";
import { createSimulatedDrive } from "./simulatedDrive/createSimulatedDrive";
import { withTripCapture } from "./simulatedDrive/withTripCapture";

/** What each entry supplies, and the fakes are built on. */
type BaseServices = Pick<
  AppServices,
  "keyValueStore" | "fileStore" | "subscribeToNetwork" | "location" | "MapView"
> & { firebase: EmulatorConnection };

/** Adds the services that dev/phone, dev/preview and the acceptance tests share. */
export function createDevServices<Base extends BaseServices>(base: Base) {
  const simulatedDrive = createSimulatedDrive<Base["location"]>(base.location);
  const { host, ports } = base.firebase;
  return {
    ...base,
    billing: createFakeBilling(base.firebase),
    linkOrigin: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/links`,
    simulatedDrive,
    MapView: withTripCapture(base.MapView, simulatedDrive),
    location: simulatedDrive.location,
    mediaStore: createFakeMediaStore(base),
    weather: createFakeWeather(),
    reportError: (error: unknown) => console.error(error),
  };
}

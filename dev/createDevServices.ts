import type { AppServices } from "../app/services/AppServices";
import { createFakeWeather } from "./fakes/createFakeWeather";
import { createSimulatedDrive } from "./simulatedDrive/createSimulatedDrive";

/** What each entry supplies, and the fakes are built on. */
export type BaseServices = Pick<
  AppServices,
  "firebase" | "keyValueStore" | "fileStore" | "subscribeToNetwork" | "location"
>;

/** Adds the services that dev/phone, dev/preview and the acceptance tests share. */
export function createDevServices<Base extends BaseServices>(base: Base) {
  const simulatedDrive = createSimulatedDrive<Base["location"]>(base.location);
  return {
    ...base,
    simulatedDrive,
    location: simulatedDrive.location,
    weather: createFakeWeather(),
    reportError: (error: unknown) => console.error(error),
  };
}

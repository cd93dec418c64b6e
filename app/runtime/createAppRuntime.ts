import { createConnectivity } from "../controllers/common/createConnectivity";
import { createCuratedRouteController } from "../controllers/curatedRoutes/createCuratedRouteController";
import { createSessionController } from "../controllers/session/createSessionController";
import { createSettingsController } from "../controllers/settings/createSettingsController";
import type { AppServices } from "../services/AppServices";
import { createBackend } from "../services/Backend";
import { createStorage } from "../stores/recordStorage";
import { combineLifecycles } from "./lifecycle";

/** The controllers of this phone, whoever is signed in. */
export function createAppRuntime(services: AppServices) {
  const backend = createBackend(services.firebase);
  const storage = createStorage(services.keyValueStore, "device");
  const connectivity = createConnectivity(services);
  const settings = createSettingsController(storage);
  const session = createSessionController(services, storage);
  const curatedRoutes = createCuratedRouteController(services, connectivity);

  return {
    services,
    backend,
    storage,
    connectivity,
    settings,
    session,
    curatedRoutes,
    ...combineLifecycles([connectivity, settings, session, curatedRoutes]),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;

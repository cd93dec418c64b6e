import { createCatalogController } from "../controllers/catalog/createCatalogController";
import { createConnectivity } from "../controllers/common/createConnectivity";
import { createCuratedRouteController } from "../controllers/curatedRoutes/createCuratedRouteController";
import { createDownloadRegistry } from "../controllers/download/createDownloadRegistry";
import { createLinkController } from "../controllers/session/createLinkController";
import { createSessionController } from "../controllers/session/createSessionController";
import { createSignInController } from "../controllers/session/createSignInController";
import { createSettingsController } from "../controllers/settings/createSettingsController";
import type { AppServices } from "../services/AppServices";
import { createBackend } from "../services/Backend";
import { createCatalogSource } from "../services/CatalogSource";
import { createStorage } from "../stores/recordStorage";
import { combineLifecycles } from "./lifecycle";

/** The controllers of this phone, whoever is signed in. */
export function createAppRuntime(services: AppServices) {
  const backend = createBackend(services.firebase);
  const storage = createStorage(services.keyValueStore, "device");
  const connectivity = createConnectivity(services);
  const settings = createSettingsController(storage);
  const session = createSessionController(services, storage);
  const signIn = createSignInController(services, backend, storage);
  const links = createLinkController(services, storage);
  const curatedRoutes = createCuratedRouteController(services, connectivity);
  const catalog = createCatalogController({
    source: createCatalogSource(services.firebase.firestore),
    fileStore: services.fileStore,
    computeSha256: services.computeSha256,
    storage,
    connectivity,
    reportError: services.reportError,
  });
  const downloadRegistry = createDownloadRegistry({ ...services, storage });

  return {
    services,
    backend,
    connectivity,
    settings,
    session,
    signIn,
    links,
    curatedRoutes,
    catalog,
    downloadRegistry,
    ...combineLifecycles([
      connectivity,
      settings,
      session,
      signIn,
      links,
      curatedRoutes,
      catalog,
      downloadRegistry,
    ]),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;

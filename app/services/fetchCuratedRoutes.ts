import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  type Query,
} from "firebase/firestore/lite";
import type { z } from "zod";

import {
  curatedRouteDetailSchema,
  curatedRouteSchema,
  type CuratedRouteDetail,
} from "../../domain/schemas/curatedRoute";
import type { FirebaseConnection } from "./FirebaseConnection";
import { runRequest } from "./runRequest";

/** Skips a document that fails `schema`, such as one that needs a newer version of the app. */
async function fetchValidDocuments<Value>(
  source: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const { docs } = await runRequest(() => getDocs(source));
  return docs.flatMap((document) => schema.safeParse(document.data()).data ?? []);
}

/** Every route, and the stops and tips of the free ones. Needs no account. */
export async function fetchPublicRoutes({ firestore }: FirebaseConnection) {
  const freeDetailQuery = query(
    collection(firestore, "curatedRouteDetails"),
    where("premiumPack", "==", null),
  );
  const [routes, freeDetails] = await Promise.all([
    fetchValidDocuments(collection(firestore, "curatedRoutes"), curatedRouteSchema),
    fetchValidDocuments(freeDetailQuery, curatedRouteDetailSchema),
  ]);
  return { routes, freeDetails };
}

/** Rejects with "permission-denied" for a premium route unless the account is premium. */
export async function fetchRouteDetail(
  { firestore }: FirebaseConnection,
  routeId: string,
): Promise<CuratedRouteDetail> {
  const document = await runRequest(() => getDoc(doc(firestore, "curatedRouteDetails", routeId)));
  return curatedRouteDetailSchema.parse(document.data());
}

import { HttpsError } from "firebase-functions/https";
import { buildRouteCopy } from "../../../domain/curatedRoutes/buildRouteCopy";
import { canOpenRoute } from "../../../domain/entitlements/entitlements";
import { curatedRouteDetailSchema, curatedRouteSchema } from "../../../domain/schemas/curatedRoute";
import { copyCuratedRouteContract, PREMIUM_PACK_REASON } from "../../../domain/schemas/routeCopy";
import { defineCallable } from "../common/defineCallable";
import { readIsPremium } from "../common/readIsPremium";

/** Returns a trip draft. `saveItinerary` applies the itinerary limit when the app saves it. */
export const copyCuratedRoute = defineCallable(
  copyCuratedRouteContract,
  async ({ routeId }, { firestore, userId, now }) => {
    const [user, routeDocument, detailDocument] = await firestore.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`curatedRoutes/${routeId}`),
      firestore.doc(`curatedRouteDetails/${routeId}`),
    );
    if (!routeDocument.exists || !detailDocument.exists) {
      throw new HttpsError("not-found", `No curated route has routeId "${routeId}".`);
    }
    const detail = curatedRouteDetailSchema.parse(detailDocument.data());
    if (!canOpenRoute(readIsPremium(user, now), detail.premiumPack)) {
      const message = `routeId "${routeId}" is in premium pack "${detail.premiumPack}".`;
      throw new HttpsError("permission-denied", message, { reason: PREMIUM_PACK_REASON });
    }
    return buildRouteCopy(curatedRouteSchema.parse(routeDocument.data()), detail);
  },
);

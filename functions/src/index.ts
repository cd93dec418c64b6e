export { deleteItinerary, saveItinerary } from "./itineraries/itineraryFunctions";
export { getForecast } from "./weather/getForecast";
export { deleteAccount, recordActiveDay } from "./accounts/accountFunctions";
export { links } from "./links/linksFunction";
export {
  finishProviderSignIn,
  requestSignInCode,
  startProviderSignIn,
  verifySignInCode,
} from "./signIn/signInFunctions";
export { copyCuratedRoute } from "./routes/copyCuratedRoute";
export {
  onDatasetPlaceDeleted,
  onDatasetPlaceUpdated,
  onPlaceWritten,
  onRoadOverrideWritten,
  onRouteSourceWritten,
} from "./catalog/catalogTriggers";
export { computeLegs } from "./catalog/computeLegs";
export { getSharedTrip } from "./sharing/getSharedTrip";
export { createShareToken, revokeShareToken } from "./sharing/shareTokens";
export { searchPlaces } from "./search/searchPlaces";

import { deleteItineraryContract, saveItineraryContract } from "../../../domain/schemas/itinerary";
import { defineCallable } from "../common/defineCallable";
import { writeItinerary } from "./writeItinerary";

export const saveItinerary = defineCallable(saveItineraryContract, (request, context) =>
  writeItinerary({ ...request, itineraryId: request.itinerary.id }, context),
);

export const deleteItinerary = defineCallable(deleteItineraryContract, (request, context) =>
  writeItinerary({ ...request, itinerary: null }, context),
);

export { deleteItinerary, saveItinerary } from "./itineraries/itineraryFunctions";

/** Offline packs must use the same style URL as the map, or the map cannot read them. */
export const MAP_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

/** The map switches to a plain background when its style has not loaded within this time. */
export const MAP_STYLE_TIMEOUT_MS = 10_000;

export const MAP_CAMERA_DURATION_MS = 600;

/** Every size and rate limit, shared by the app and the functions. docs/limits.md lists them. */

export const FREE_ITINERARY_LIMIT = 2;
export const FREE_OFFLINE_REGION_LIMIT = 1;

export const MAX_STOP_COUNT = 500;
export const MAX_TITLE_LENGTH = 120;
export const MAX_LABEL_LENGTH = 160;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_NIGHTS_PER_STOP = 365;
export const MAX_VIA_POINT_COUNT = 50;
export const MAX_LEGS_PER_REQUEST = 50;
export const MAX_FORECAST_POINT_COUNT = 10;
/** As JSON. A larger itinerary syncs without geometry, to stay within the 1 MiB of a document. */
export const MAX_ITINERARY_BYTES = 700_000;
export const MAX_CURATED_ROUTE_BYTES = 900_000;

export const MAX_VEHICLE_NAME_LENGTH = 60;
export const MAX_REGISTRATION_LENGTH = 12;
export const MIN_TANK_LITRES = 5;
/** For the tank, and again for the extra fuel. */
export const MAX_FUEL_LITRES = 1_000;
export const MIN_LITRES_PER_100_KM = 2;
export const MAX_LITRES_PER_100_KM = 80;
export const MAX_PEOPLE_COUNT = 30;

export const MAX_GPX_BYTES = 20 * 1024 * 1024;

export const MAX_FUNCTION_INSTANCE_COUNT = 10;
export const MAX_REQUEST_BYTES = 1_000_000;
/** Counted per account, function and instance. */
export const MAX_CALLS_PER_MINUTE = 600;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const MAX_ATTEMPTS_PER_SIGN_IN_CODE = 5;
export const SIGN_IN_RATE_WINDOW_MINUTES = 15;
export const MAX_SIGN_IN_CODES_PER_EMAIL = 8;
/** Per IP address and function. Mobile carriers and Starlink put many travellers behind one. */
export const MAX_SIGN_IN_CALLS_PER_CLIENT = 300;

/** Long enough for a pasted map link. */
export const MAX_SEARCH_TEXT_LENGTH = 1_000;
/** Later words of a query are ignored. */
export const MAX_SEARCH_WORD_COUNT = 12;
export const MAX_SEARCH_RESULT_COUNT = 100;

export const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_CHECKLIST_ITEM_LENGTH = 500;
/** A checklist keeps this many ids of removed items, so that a merge does not restore them. */
export const MAX_REMOVED_ITEM_COUNT = 200;

export const MAX_JOURNAL_NOTE_LENGTH = 20_000;
export const MAX_JOURNAL_ENTRY_KM = 20_000;
export const MAX_PHOTOS_PER_ENTRY = 20;
export const MAX_PHOTO_BYTES = 10_000_000;

/** Mapbox's limit on unique tile packs, summed over every region on a device. */
export const MAX_TILE_PACKS_PER_DEVICE = 750;
export const MAX_TILE_PACKS_PER_TRIP = 180;
/** A download that would leave less free space than this shows a warning first. */
export const LOW_STORAGE_BYTES = 500_000_000;
/** A download fails when it makes no progress for this long. */
export const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;

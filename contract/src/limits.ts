export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_SIZE = 200;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_BATCH_EVENTS = 500;
export const MAX_BOUNDARY_POINTS = 10_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_ROLE_DOCUMENTS = 6;
export const MAX_VEHICLE_TONNES = 55;
/** Of any one quantity. Keeps kilograms and paise exact in a double. */
export const MAX_TONNES = 100_000_000;
export const MIN_VALIDITY_HOURS = 1;
export const MAX_VALIDITY_HOURS = 48;
/** Counts stop here, so that counting never slows as history grows. */
export const MAX_COUNT = 1000;

// User input
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_LAYOUT_LENGTH = 30;
export const MAX_STATION_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_NUMBER_INPUT_LENGTH = 40;
export const MAX_PASTED_TEXT_LENGTH = 10_000;
export const MAX_API_KEY_LENGTH = 200;
export const MAX_RATING = 5;
export const MAX_SCORE_WEIGHT = 3;
export const MAX_LOAN_RATE_PERCENT = 15;
export const MAX_LOAN_TERM_YEARS = 50;

// Selections and photos
export const MIN_COMPARE_COUNT = 2;
export const MAX_COMPARE_COUNT = 4;
export const MAX_TOWN_CANDIDATE_COUNT = 30;
export const MAX_PHOTOS_PER_PICK = 20;
export const MAX_PHOTO_EDGE_PX = 1_600;

// Responses
export const MAX_LISTING_PAGE_BYTES = 3_000_000;
export const MAX_LISTING_CELL_LENGTH = 2_000;
export const MAX_LISTING_NESTING_DEPTH = 100;
/** A lowland flood tile or a year of a large ward's sales has several million characters. */
export const MAX_MINISTRY_BODY_LENGTH = 32_000_000;
export const MAX_DEPTH_LABEL_LENGTH = 100;

// Storage
export const CACHE_LIFETIME_DAYS = 30;
/** Bounds every text field of a record that has no limit of its own. */
export const MAX_RECORD_TEXT_LENGTH = 1_000;
export const MAX_PRICE_HISTORY_COUNT = 1_000;
/** At most 1.5 MB as UTF-8. Android writes a row above 2 MB and then cannot read it. */
export const MAX_STORED_VALUE_LENGTH = 500_000;

// Export and import
export const MAX_EXPORT_FILE_BYTES = 40_000_000;
export const MAX_EXPORT_PART_COUNT = 1_000;
/** Above the export limit, because re-saving a file with indentation makes it larger. */
export const MAX_IMPORT_FILE_BYTES = 50_000_000;
export const MAX_IMPORT_NESTING_DEPTH = 32;

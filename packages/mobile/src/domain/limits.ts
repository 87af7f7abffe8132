// The server enforces the same limits.

export const MAX_RECOGNIZED_TEXT_LENGTH = 10_000;
export const MAX_RULE_COUNT = 20;
export const MAX_SWEEP_DATE_COUNT = 60;
export const MAX_LOCATION_COUNT = 1_000;
export const MAX_NICKNAME_LENGTH = 40;
export const MAX_STREET_LENGTH = 120;
export const MAX_HOUSE_RANGE_LENGTH = 40;
export const MAX_CITY_LENGTH = 80;
export const MAX_POSTCODE_LENGTH = 16;
export const MAX_SYNC_RECORD_COUNT = 200;

export const MAX_PUNCHES_PER_BATCH = 500;
export const MAX_JSON_BYTES = 1_000_000;
export const MAX_PHOTO_BYTES = 1_500_000;
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 120;
export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_ROWS = 50_000;

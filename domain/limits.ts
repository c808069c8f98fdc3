/** Each is set well above real use. Past it, the app refuses and says so. */
export const MAX_SCANNED_FILES = 5_000_000;
export const MAX_FOLDER_DEPTH = 1000;
export const MAX_SELECTED_FILES = 250_000;

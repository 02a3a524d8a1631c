/** The longest edge of a picked or captured photo, in pixels. */
export const PHOTO_MAX_DIMENSION = 2048;

/** The JPEG quality of a picked or captured photo, from 0 to 1. */
export const PHOTO_QUALITY = 0.8;

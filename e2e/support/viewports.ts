export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
export const LARGE_PHONE_VIEWPORT = { width: 390, height: 844 };

/** Wide enough for the phone frame, the dev panel and the watch preview. */
export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export const FONTS = { regular: "Inter_400Regular", strong: "Inter_700Bold" };

/** Text follows the phone's size setting up to this factor. */
export const MAX_TEXT_SCALE = 2;

export const AVATAR_PT = 40;
/** The avatar and the gap after it. */
export const GUTTER_PT = AVATAR_PT + 12;

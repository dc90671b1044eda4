/** The side of the square that the mark is drawn in. */
export const MARK_SIDE = 64;

const FINIAL = "M32 3a3 3 0 1 1 0 6 3 3 0 0 1 0-6Z";
const ROOF =
  "M30.6 8h2.8C35.5 16.5 46 21.5 59.3 23.5a2.3 2.3 0 0 1-.3 4.5H5a2.3 2.3 0 0 1-.3-4.5C18 21.5 28.5 16.5 30.6 8Z";
const ARCADE =
  "M10 31h44v20h-4.5V39.5a3.75 3.75 0 0 0-7.5 0V51h-4V40.5a6 6 0 0 0-12 0V51h-4V39.5a3.75 3.75 0 0 0-7.5 0V51H10Z";
const STAGE = "M8 54h48a3 3 0 0 1 0 6H8a3 3 0 0 1 0-6Z";

/** The pavilion. Logo and the app's icons are all drawn from this. */
export const MARK_PATH = FINIAL + ROOF + ARCADE + STAGE;

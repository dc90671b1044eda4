/** Gaps and paddings are counted in steps of this many points. */
export const SPACE_PT = 4;
export const TARGET_PT = 44;
export const WIDE_PT = 900;

export const RADII = {
  none: 0,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  sheet: 24,
  full: 999,
} as const;
export type Radius = keyof typeof RADII;

export const ENTER_MS = 220;
export const EXIT_MS = 150;
export const DIALOG_MS = { enter: 150, exit: 120 };
/** A page within a sheet. */
export const PAGE_MS = { enter: 280, exit: 240 };

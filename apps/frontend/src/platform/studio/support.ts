/** The studio is part of the PC app. */
export const canRunStudio = false as boolean;

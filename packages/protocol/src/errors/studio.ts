export const studioErrors = {};

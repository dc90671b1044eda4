export const workErrors = {};

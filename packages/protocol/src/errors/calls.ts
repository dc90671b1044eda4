export const callErrors = {};

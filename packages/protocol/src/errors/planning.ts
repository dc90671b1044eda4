export const planningErrors = {};

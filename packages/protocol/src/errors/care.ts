export const careErrors = {};

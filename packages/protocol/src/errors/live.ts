export const liveErrors = {};

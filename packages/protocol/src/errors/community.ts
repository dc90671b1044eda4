export const communityErrors = {};

export const communityRoutes = {};
export const communityCommands = [] as const;
export const communityEvents = [] as const;

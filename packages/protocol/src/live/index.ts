export const liveRoutes = {};
export const liveCommands = [] as const;
export const liveEvents = [] as const;

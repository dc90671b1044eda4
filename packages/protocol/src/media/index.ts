export const mediaRoutes = {};
export const mediaCommands = [] as const;
export const mediaEvents = [] as const;

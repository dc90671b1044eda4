export const studioRoutes = {};
export const studioCommands = [] as const;
export const studioEvents = [] as const;

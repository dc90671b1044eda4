export const boardRoutes = {};
export const boardCommands = [] as const;
export const boardEvents = [] as const;

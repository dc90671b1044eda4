export const planningRoutes = {};
export const planningCommands = [] as const;
export const planningEvents = [] as const;

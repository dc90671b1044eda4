export const workRoutes = {};
export const workCommands = [] as const;
export const workEvents = [] as const;

export const callRoutes = {};
export const callCommands = [] as const;
export const callEvents = [] as const;

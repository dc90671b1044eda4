export const careRoutes = {};
export const careCommands = [] as const;
export const careEvents = [] as const;

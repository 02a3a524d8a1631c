export const creationRoutes = { tabs: {}, screens: {} };

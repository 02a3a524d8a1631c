export const accountRoutes = { tabs: {}, screens: {} };

export const promptRoutes = { tabs: {}, screens: {} };

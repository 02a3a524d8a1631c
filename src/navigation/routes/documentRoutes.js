export const documentRoutes = { tabs: {}, screens: {} };

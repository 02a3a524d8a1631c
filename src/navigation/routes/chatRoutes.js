export const chatRoutes = { tabs: {}, screens: {} };

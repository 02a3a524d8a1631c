export const voiceRoutes = { tabs: {}, screens: {} };

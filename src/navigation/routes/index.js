import { accountRoutes } from './accountRoutes';
import { chatRoutes } from './chatRoutes';
import { creationRoutes } from './creationRoutes';
import { documentRoutes } from './documentRoutes';
import { promptRoutes } from './promptRoutes';
import { voiceRoutes } from './voiceRoutes';

const FEATURE_ROUTES = [
  accountRoutes,
  chatRoutes,
  creationRoutes,
  documentRoutes,
  promptRoutes,
  voiceRoutes,
];

/** Screen components of the tabs, by route name. */
export const TAB_SCREENS = Object.assign(
  {},
  ...FEATURE_ROUTES.map(routes => routes.tabs),
);

/** Screen components that are pushed over the tabs, by route name. */
export const STACK_SCREENS = Object.assign(
  {},
  ...FEATURE_ROUTES.map(routes => routes.screens),
);

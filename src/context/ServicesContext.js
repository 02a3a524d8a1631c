import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** Returns the device services that the entry point passed to `App`. */
export function useServices() {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

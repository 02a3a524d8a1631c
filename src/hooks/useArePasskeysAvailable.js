import { useGetCatalogQuery } from '../api/catalogApi';
import { useServices } from '../context/ServicesContext';

/** Assumes that the server supports passkeys until the catalog loads, so that Welcome does not shift. */
export function useArePasskeysAvailable() {
  const { passkeys } = useServices();
  const { data: catalog } = useGetCatalogQuery();
  return passkeys.isSupported() && (catalog?.capabilities.passkeys ?? true);
}

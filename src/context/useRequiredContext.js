import { useContext } from 'react';

/** Reads a context whose default value is `null`, and throws outside its provider. */
export function useRequiredContext(context, providerName) {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component must be rendered inside ${providerName}`);
  }
  return value;
}

import { shallowEqual } from 'react-redux';

/**
 * Returns a comparator for `memo`. An open block gets new tokens on each delta,
 * so `serializeProps(props)` returns the strings to compare in their place.
 */
export function buildPropsComparator(serializeProps) {
  return (previous, next) =>
    shallowEqual(
      { ...previous, ...serializeProps(previous) },
      { ...next, ...serializeProps(next) },
    );
}

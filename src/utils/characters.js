/** Counts Unicode code points, as the server's limits do. */
export function countCharacters(text) {
  return Array.from(text).length;
}

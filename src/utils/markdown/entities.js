const NAMED_ENTITIES = {
  '&amp;': '&',
  '&apos;': "'",
  '&gt;': '>',
  '&lt;': '<',
  '&nbsp;': '\u00A0',
  '&quot;': '"',
};
const ENTITY = /&(?:#(\d{1,6})|#x([\da-f]{1,5})|[a-z]+);/gi;

/** Decodes numeric entities and those that HTML escaping produces. Others stay as written. */
export function decodeEntities(text) {
  return text.replace(ENTITY, (entity, decimal, hexadecimal) =>
    decimal || hexadecimal
      ? String.fromCodePoint(Number(decimal ?? `0x${hexadecimal}`))
      : NAMED_ENTITIES[entity] ?? entity,
  );
}

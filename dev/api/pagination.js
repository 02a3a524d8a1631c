const DEFAULT_PAGE_SIZE = 30;

const encodeCursor = position =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

const decodeCursor = cursor => JSON.parse(Buffer.from(cursor, 'base64url'));

function compareSortKeys(first, second) {
  const index = first.findIndex(
    (value, keyIndex) => value !== second[keyIndex],
  );
  return index === -1 ? 0 : first[index] - second[index];
}

/**
 * Returns the page of `items` after `cursor`; `items` are in descending order of
 * `sortFields`. Like the server's, a cursor is a sort key, which outlives its
 * item. Ids are random here, so it breaks ties by listing the ids already sent.
 */
function buildPage(items, sortFields, { cursor, limit = DEFAULT_PAGE_SIZE }) {
  const getSortKey = item => sortFields.map(field => Number(item[field]));
  const isAfter = (item, { sortKey, sentIds }) => {
    const order = compareSortKeys(getSortKey(item), sortKey);
    return order === 0 ? !sentIds.includes(item.id) : order < 0;
  };

  const position = cursor && decodeCursor(cursor);
  const laterItems = items.filter(item => !position || isAfter(item, position));
  const pageItems = laterItems.slice(0, Number(limit));
  if (pageItems.length === laterItems.length) {
    return { items: pageItems, nextCursor: null };
  }

  const lastItem = pageItems.at(-1);
  const sortKey = getSortKey(lastItem);
  const sentIds = items
    .slice(0, items.indexOf(lastItem) + 1)
    .filter(item => compareSortKeys(getSortKey(item), sortKey) === 0)
    .map(({ id }) => id);
  return { items: pageItems, nextCursor: encodeCursor({ sortKey, sentIds }) };
}

module.exports = { buildPage };

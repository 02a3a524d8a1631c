import { memo } from 'react';
import { shallowEqual } from 'react-redux';

const CHUNK_SIZE = 16;

/**
 * Like `items.map(renderItem)`, for a list that grows at its end. React visits
 * every child of a component that renders, even a memoized one, so the items
 * are grouped. A chunk other than the last renders again only if one of its
 * items changes, or `dependencies`, the other values that `renderItem` reads.
 */
export function renderInChunks(items, renderItem, dependencies = []) {
  const chunks = [];
  for (let index = 0; index < items.length; index += CHUNK_SIZE) {
    chunks.push(
      <Chunk
        key={index}
        items={items.slice(index, index + CHUNK_SIZE)}
        firstIndex={index}
        isLast={index + CHUNK_SIZE >= items.length}
        renderItem={renderItem}
        dependencies={dependencies}
      />,
    );
  }
  return chunks;
}

const Chunk = memo(
  ({ items, firstIndex, renderItem }) =>
    items.map((item, index) => renderItem(item, firstIndex + index)),
  (previous, next) =>
    !previous.isLast &&
    !next.isLast &&
    shallowEqual(previous.dependencies, next.dependencies) &&
    previous.items.every((item, index) =>
      shallowEqual(item, next.items[index]),
    ),
);

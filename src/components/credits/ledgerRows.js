import { isSameDay } from 'date-fns/isSameDay';

/** The ledger has an entry per image. Entries of one request share their timestamp. */
function mergeEntriesByRequest(entries) {
  const mergedEntries = [];
  for (const entry of entries) {
    const previous = mergedEntries.at(-1);
    if (
      entry.reason === 'image' &&
      previous?.reason === 'image' &&
      previous.at === entry.at
    ) {
      previous.delta += entry.delta;
      previous.entryCount += 1;
    } else {
      mergedEntries.push({ ...entry, entryCount: 1 });
    }
  }
  return mergedEntries;
}

/** Converts ledger entries, newest first, to list rows that know their position within a day. */
export function buildLedgerRows(entries) {
  return mergeEntriesByRequest(entries).map((entry, index, mergedEntries) => {
    const sharesDayWith = other =>
      other !== undefined && isSameDay(other.at, entry.at);
    return {
      ...entry,
      isFirstOfDay: !sharesDayWith(mergedEntries[index - 1]),
      isLastOfDay: !sharesDayWith(mergedEntries[index + 1]),
    };
  });
}

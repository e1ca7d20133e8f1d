/**
 * Returns the index of the last item whose key is at most `value`, or -1.
 * `items` must be sorted by key.
 */
export function findLastIndexAtMost<Item>(
  items: readonly Item[],
  value: number,
  getKey: (item: Item) => number
): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (getKey(items[middle]) <= value) low = middle + 1
    else high = middle
  }
  return low - 1
}

/** @param {number[]} values */
export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** @param {number[]} values At least one. */
export function getMean(values) {
  return getSum(values) / values.length;
}

/** @param {number[]} values At least one. */
export function getMedian(values) {
  const sortedValues = [...values].sort((valueA, valueB) => valueA - valueB);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/**
 * Returns the first of the `items` with the lowest `getValue(item)`, or null if there are none.
 *
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number} getValue
 * @returns {Item | null}
 */
export function findMinimum(items, getValue) {
  const values = items.map((item) => getValue(item));
  return items[values.indexOf(Math.min(...values))] ?? null;
}

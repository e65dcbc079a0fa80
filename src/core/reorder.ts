export interface Move {
  fromIndex: number;
  toIndex: number;
}

export function moveItem<Item>(items: Item[], { fromIndex, toIndex }: Move): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the index that the item at `index` has after the move. */
export function getIndexAfterMove(index: number, { fromIndex, toIndex }: Move): number {
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/** The first and last index that an item may move to. */
export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Returns the index at which an item dragged from `fromIndex` would be dropped. It passes each
 * neighbor whose middle its edge has crossed. `getMiddle` gives a position from before the drag.
 */
export function findDropIndex(
  fromIndex: number,
  edges: { top: number; bottom: number },
  { firstIndex, lastIndex }: IndexRange,
  getMiddle: (index: number) => number,
): number {
  let index = fromIndex;
  while (index < lastIndex && edges.bottom > getMiddle(index + 1)) index += 1;
  if (index > fromIndex) return index;
  while (index > firstIndex && edges.top < getMiddle(index - 1)) index -= 1;
  return index;
}

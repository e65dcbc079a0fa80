import * as fc from 'fast-check';

import { findDropIndex, getIndexAfterMove, moveItem } from '../../src/core/reorder';

const ROW_HEIGHT = 60;
const RANGE = { firstIndex: 2, lastIndex: 6 };

function dragRow(fromIndex, distance) {
  const top = fromIndex * ROW_HEIGHT + distance;
  const getMiddle = (index) => (index + 0.5) * ROW_HEIGHT;
  return findDropIndex(fromIndex, { top, bottom: top + ROW_HEIGHT }, RANGE, getMiddle);
}

test('getIndexAfterMove agrees with moveItem', () => {
  const indexes = [0, 1, 2, 3, 4, 5];
  const moves = fc.record({ fromIndex: fc.nat(5), toIndex: fc.nat(5) });

  fc.assert(
    fc.property(moves, fc.nat(5), (move, index) => {
      expect(getIndexAfterMove(index, move)).toBe(moveItem(indexes, move).indexOf(index));
    }),
    { seed: 1 },
  );
});

test.each([
  [29, 4],
  [31, 5],
  [-29, 4],
  [-31, 3],
])('a row dragged by %d from index 4 drops at index %d', (distance, expectedIndex) => {
  expect(dragRow(4, distance)).toBe(expectedIndex);
});

test('a dragged row stays within its range', () => {
  expect([dragRow(4, -1000), dragRow(4, 1000)]).toEqual([2, 6]);
});

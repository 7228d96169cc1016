import { addNewerPage, addOlderPage, truncateHistory } from './history';

function createPage(sequences, nextCursor = null) {
  return { items: sequences.map((sequence) => ({ id: String(sequence), sequence })), nextCursor };
}

it('joins a newer page that overlaps the history', () => {
  expect(addNewerPage(createPage([6, 5], '5'), createPage([7, 6]))).toEqual(
    createPage([7, 6, 5], '5'),
  );
});

it('replaces a history that the newer page does not reach', () => {
  expect(addNewerPage(createPage([2, 1]), createPage([9, 8], '8'))).toEqual(
    createPage([9, 8], '8'),
  );
});

it('takes the cursor of an older page', () => {
  expect(addOlderPage(createPage([3], '3'), createPage([2, 1]))).toEqual(createPage([3, 2, 1]));
});

it('leaves a cursor to the messages that truncation drops', () => {
  expect(truncateHistory(createPage([3, 2, 1]), 2)).toEqual(createPage([3, 2], '2'));
});

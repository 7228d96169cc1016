import { QueryObserver, skipToken } from '@tanstack/react-query';
import { setPlatform } from './platform';
import { queryClient } from './query-client';
import { PERSISTENT_QUERY_OPTIONS, startQueryPersistence } from './query-persistence';

const setItem = jest.fn();
let stopPersistence;

beforeEach(async () => {
  jest.useFakeTimers();
  setItem.mockClear();
  setPlatform({ device: { storage: { getItem: async () => null, setItem } } });
  stopPersistence = await startQueryPersistence();
});

afterEach(() => {
  stopPersistence();
  queryClient.clear();
  jest.useRealTimers();
});

function observePersistentQuery(queryKey) {
  const options = { queryKey, queryFn: skipToken, ...PERSISTENT_QUERY_OPTIONS };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
}

/** The data of each query in the latest save, or undefined if nothing was saved. */
async function readSavedData() {
  await jest.advanceTimersByTimeAsync(1000);
  const savedText = setItem.mock.lastCall?.[1];
  return savedText && JSON.parse(savedText).clientState.queries.map(({ state }) => state.data);
}

it('saves a persistent query when its data changes', async () => {
  observePersistentQuery(['trips']);

  queryClient.setQueryData(['trips'], 'Pune to Mumbai');

  expect(await readSavedData()).toEqual(['Pune to Mumbai']);
});

it('saves data that was set before its query became persistent', async () => {
  queryClient.setQueryData(['trips'], 'Pune to Mumbai');

  observePersistentQuery(['trips']);

  expect(await readSavedData()).toEqual(['Pune to Mumbai']);
});

it('saves the removal of a persistent query', async () => {
  observePersistentQuery(['trips']);
  queryClient.setQueryData(['trips'], 'Pune to Mumbai');

  queryClient.removeQueries({ queryKey: ['trips'] });

  expect(await readSavedData()).toEqual([]);
});

it('saves nothing when any other query changes', async () => {
  queryClient.setQueryData(['suggestions'], 'Shivajinagar');

  expect(await readSavedData()).toBeUndefined();
});

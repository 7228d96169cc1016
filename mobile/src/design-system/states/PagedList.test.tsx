import { FlashList } from '@shopify/flash-list';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/render-component';
import { formatDistance, i18n } from '../../i18n';
import { Text } from '../primitives/Text';
import { PagedList } from './PagedList';

// FlashList needs native measurements, which Jest does not have.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

/** Renders the first of two pages, each of which holds one distance. */
async function renderList() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const fetchPage = jest.fn(({ pageParam }) => Promise.resolve([pageParam]));
  const renderItem = jest.fn((km) => <Text>{formatDistance(km)}</Text>);
  const options = {
    queryKey: ['distances'],
    queryFn: fetchPage,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => (pages.length < 2 ? 2 : null),
    select: ({ pages }) => pages.flat(),
  };

  function DistanceList() {
    const query = useInfiniteQuery(options, client);
    return <PagedList query={query} getKey={String} renderItem={renderItem} empty={<Text />} />;
  }

  await renderComponent(<DistanceList />);
  await screen.findByText('1 km');
  return { client, fetchPage, renderItem };
}

function reachListEnd() {
  return act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
}

async function reachListEndDuringRefetch(refetchedPage) {
  const { client, fetchPage } = await renderList();
  let resolveRefetch;
  fetchPage.mockReturnValueOnce(new Promise((resolve) => (resolveRefetch = resolve)));
  void client.refetchQueries();
  await reachListEnd();
  resolveRefetch(refetchedPage);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => i18n.changeLanguage('en')));

it('renders only the new items when a page arrives', async () => {
  const { renderItem } = await renderList();
  renderItem.mockClear();

  await reachListEnd();
  await screen.findByText('2 km');

  expect(renderItem.mock.calls).toEqual([[2, 1]]);
});

it('renders its items again in a new language', async () => {
  await renderList();

  await act(() => i18n.changeLanguage('hi'));

  expect(screen.getByText('1 किमी')).toBeOnTheScreen();
});

it('does not cancel a refetch to load the next page', async () => {
  await reachListEndDuringRefetch([5]);

  expect(await screen.findByText('5 km')).toBeOnTheScreen();
});

it('loads the next page after a refetch that changed nothing', async () => {
  await reachListEndDuringRefetch([1]);

  expect(await screen.findByText('2 km')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../test/render-app';
import { replayResponses } from '../test/replay-responses';
// `npm run screenshots -- --fixtures` records these from the real backend.
import fixtures from '../test/screen-fixtures.json';
import { FEATURES } from './features';
import { queryClient } from './services';

const SCREEN_NAMES = FEATURES.flatMap(({ screens, tabs }) => Object.keys({ ...screens, ...tabs }));

it('has a fixture for every registered screen', () => {
  expect(Object.keys(fixtures.screens).sort()).toEqual([...SCREEN_NAMES].sort());
});

it.each(SCREEN_NAMES)('renders %s with its data on the native device', async (name) => {
  const { userId, route, heading } = fixtures.screens[name];
  replayResponses(userId);

  renderApp({ initialNavigationState: { routes: [route] } });

  await waitFor(() => {
    expect(screen.queryAllByText(heading).length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(queryClient.isFetching()).toBe(0);
  });
  expect(screen.queryByText("That didn't load")).not.toBeOnTheScreen();
});

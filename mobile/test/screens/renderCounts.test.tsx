import { act, screen } from '@testing-library/react-native';

import { renderApp, settleApp } from '../renderApp';

const mockRenderCounts = { card: 0, map: 0 };

/** Wraps a component in a Profiler, which reports every render of anything inside it. */
function mockProfileComponent(modulePath, name) {
  const { createElement, Profiler } = jest.requireActual('react');
  const Component = jest.requireActual(modulePath).default;
  const onRender = () => (mockRenderCounts[name] += 1);
  return {
    __esModule: true,
    default: (props) =>
      createElement(Profiler, { id: name, onRender }, createElement(Component, props)),
  };
}

jest.mock('@/components/today/RunCard', () =>
  mockProfileComponent('@/components/today/RunCard', 'card'),
);
jest.mock('@/components/map/MapScene', () =>
  mockProfileComponent('@/components/map/MapScene', 'map'),
);

it('re-renders no journey card on a refresh with nothing new', async () => {
  const { store, services } = await renderApp('today-three');
  mockRenderCounts.card = 0;
  services.clock.advance(60_000);
  await act(() => store.actions.refreshProgress('foreground'));
  await settleApp();
  expect(mockRenderCounts.card).toBe(0);
});

it('re-renders the journey cards on a refresh with new distance', async () => {
  const app = await renderApp('today-three');
  mockRenderCounts.card = 0;
  await app.walkDistance(100);
  expect(mockRenderCounts.card).toBeGreaterThan(0);
});

it('animates the avatar with no React render', async () => {
  await renderApp('map');
  const avatar = screen.getAllByTestId('avatar', { includeHiddenElements: true }).at(-1);
  const startStyle = JSON.stringify(avatar.props.jestAnimatedStyle);
  mockRenderCounts.map = 0;
  await settleApp(2000);
  expect(JSON.stringify(avatar.props.jestAnimatedStyle)).not.toBe(startStyle);
  expect(mockRenderCounts.map).toBe(0);
});

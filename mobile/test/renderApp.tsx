import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS, BackHandler, Linking, Platform } from 'react-native';

import App from '@/App';
import { LINK_PREFIX } from '@/constants/links';
import { launchScenario, SCENARIOS } from '@/dev/scenarios';
import type { Scenario } from '@/dev/scenarios/scenario';
import type { Language } from '@/domain/journey';
import { getI18n } from '@/i18n';
import type { AppStore } from '@/stores/appState';
import { createAppStore } from '@/stores/createAppStore';

import { createTestServices, type TestServices } from './createTestServices';
import { flushPromises } from './testDevice';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const SETTLE_DURATION_MS = 300;

const launchedStores: AppStore[] = [];
let iosMenu: { labels: string[]; message?: string; onSelect(index: number): void } | undefined;
let backHandlers: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  iosMenu = undefined;
  backHandlers = [];
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options, message }, onSelect) => {
      iosMenu = { labels: options, message, onSelect };
    });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((item) => item !== handler)) };
  });
});

afterEach(() => {
  launchedStores.splice(0).forEach(({ actions }) => actions.dispose());
  jest.useRealTimers();
});

/** Lets the store finish its work and short animations end. */
export async function settleApp(durationMs = SETTLE_DURATION_MS) {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

/** Matches an accessible name that starts with `text`, or is exactly `text` before a comma. */
function matchName(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}(,|$)`);
}

export function getButton(name: string) {
  return screen.getByRole('button', { name: matchName(name) });
}

export function queryButton(name: string) {
  return screen.queryByRole('button', { name: matchName(name) });
}

export async function pressControl(name: string, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, { name: matchName(name) }).at(-1)!);
  await settleApp();
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name: string) {
  return pressControl(name, TAB_ROLE);
}

export async function toggleSwitch(name: string) {
  const control = screen.getByLabelText(name);
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await settleApp();
}

/** Chooses from the action sheet, which is native on iOS and drawn by React on Android. */
export async function chooseMenuItem(label: string) {
  if (Platform.OS === 'android') {
    await pressControl(label);
    return settleApp();
  }
  const menu = iosMenu;
  iosMenu = undefined;
  if (!menu?.labels.includes(label)) {
    throw new Error(`No open menu has the item "${label}"`);
  }
  act(() => void menu.onSelect(menu.labels.indexOf(label)));
  await settleApp();
}

export function hasMenuMessage(pattern: RegExp) {
  return Platform.OS === 'ios'
    ? pattern.test(iosMenu?.message ?? '')
    : !!screen.queryByText(pattern);
}

export async function pressBack() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await settleApp();
}

export async function pullToRefresh() {
  act(() =>
    screen
      .getByTestId('today-list', { includeHiddenElements: true })
      .props.refreshControl.props.onRefresh(),
  );
  await settleApp();
}

type RenderOptions = { language?: Language; reduceMotion?: boolean; services?: TestServices };

async function renderStore(store: AppStore, path: string, { reduceMotion = false }: RenderOptions) {
  launchedStores.push(store);
  const services = store.services as TestServices;
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(reduceMotion);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_PREFIX + path);
  render(<App store={store} />);
  await settleApp();

  return {
    store,
    services,
    getRuns: () => store.getState().runs,
    /** Walks `distanceM`, then refreshes as a return to the foreground does. */
    async walkDistance(distanceM: number) {
      services.walk(distanceM);
      await act(() => store.actions.refreshProgress('foreground'));
      await settleApp();
    },
    /** Closes the app and launches it again on the same services, at the link `nextPath`. */
    async relaunch(nextPath = 'today') {
      screen.unmount();
      store.actions.dispose();
      return launchApp(services, nextPath);
    },
  };
}

/** Launches the app on whatever `services` have stored. */
export function launchApp(services: TestServices, path = 'today', options: RenderOptions = {}) {
  return renderStore(createAppStore(services), path, options);
}

/** Renders the whole app in a dev scenario, given by name or inline, and performs its steps. */
export async function renderApp(nameOrScenario: string | Scenario, options: RenderOptions = {}) {
  const { language = 'en', services = createTestServices({ language }) } = options;
  const scenario = typeof nameOrScenario === 'string' ? SCENARIOS[nameOrScenario] : nameOrScenario;
  const { store, path } = await launchScenario(scenario, services);
  const app = await renderStore(store, path, options);

  for (const step of scenario.getSteps?.(getI18n(language).t, language) ?? []) {
    if (typeof step !== 'string') {
      if ('field' in step) {
        fireEvent.changeText(screen.getByLabelText(step.field), step.value);
      }
    } else if (iosMenu) {
      await chooseMenuItem(step);
    } else {
      await pressControl(step);
      await settleApp();
    }
  }
  return app;
}

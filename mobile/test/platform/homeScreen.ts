/**
 * Runs the real widget services and refresh triggers of the current platform, with stand-ins for
 * the native modules beneath them.
 */
import { ExtensionStorage } from '@bacons/apple-targets';
import { AppRegistry, AppState, Platform } from 'react-native';

import { registerRefreshTriggers } from '@/services/background/registerRefreshTriggers';
import { createPlatformServices } from '@/services/createPlatformServices';
import type { WidgetTimeline } from '@/widgets/ios/widgetTimeline';
import { REFERENCE_SIZES, type WidgetFamily } from '@/widgets/layout/widgetLayout';

import { createTestServices, type TestServices } from '../createTestServices';
import { flushPromises, launchDevice } from '../testDevice';
import { fileSystem, resetFileSystem } from './fakeFileSystem';
import { healthKit, resetHealthKit } from './fakeHealthKit';

type WidgetTree = {
  props: { text?: string; clickActionData?: { uri: string } };
  children?: WidgetTree[];
};

const mockDrawnTrees = new Map<number, WidgetTree>();
const mockAddedWidgets: { widgetName: string }[] = [];

jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('./fakeHealthKit'));
jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-file-system', () => ({
  Paths: {
    join: jest.requireActual('expo-file-system').Paths.join,
    document: { uri: 'file:///documents/' },
    appleSharedContainers: { 'group.app.senda.walk': { uri: 'file:///group/' } },
  },
}));
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (name: string) =>
      mockAddedWidgets.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: ({ light }: { light: WidgetTree }, _name: string, widgetId: number) =>
      mockDrawnTrees.set(widgetId, light),
  };
  return jest.requireActual('react-native-android-widget');
});

export const SHARED_DIRECTORY = 'file:///group/widget';

const ANDROID_WIDGETS = {
  small: { widgetId: 1, widgetName: 'SmallJourney', ...REFERENCE_SIZES.small },
  medium: { widgetId: 2, widgetName: 'MediumJourney', ...REFERENCE_SIZES.medium },
  large: { widgetId: 3, widgetName: 'LargeJourney', ...REFERENCE_SIZES.large },
};

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
/** The shared file as of the last reload, which is all that WidgetKit shows. */
let loadedTimeline: WidgetTimeline;

export function resetHomeScreen() {
  jest.clearAllMocks();
  resetFileSystem();
  resetHealthKit();
  mockDrawnTrees.clear();
  mockAddedWidgets.length = 0;
  AppState.currentState = 'background';
  jest.mocked(ExtensionStorage.reloadWidget).mockImplementation(() => {
    loadedTimeline = JSON.parse(fileSystem.files.get(`${SHARED_DIRECTORY}/timeline.json`)!);
  });
}

function flattenTree(tree: WidgetTree): WidgetTree[] {
  return [tree, ...(tree.children ?? []).flatMap(flattenTree)];
}

export async function runAndroidTask(widgetAction: string, family: WidgetFamily, changes = {}) {
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ widgetAction, ...ANDROID_WIDGETS[family], ...changes });
  await flushPromises();
}

/** Starts the app as its entry does, without a React tree. */
export async function launchHeadless(testServices: TestServices = createTestServices()) {
  const { publishSnapshot } = createPlatformServices(testServices.getNow).widget;
  const device = await launchDevice({
    ...testServices,
    widget: { ...testServices.widget, publishSnapshot },
  });
  registerRefreshTriggers(device);
  await flushPromises();

  /** Android's periodic widget update, or a HealthKit delivery. */
  async function triggerSystemRefresh() {
    if (Platform.OS === 'ios') {
      healthKit.observer!();
      await flushPromises();
    } else {
      await runAndroidTask('WIDGET_UPDATE', 'medium');
    }
  }

  async function addWidget(family: WidgetFamily) {
    if (Platform.OS === 'android') {
      mockAddedWidgets.push(ANDROID_WIDGETS[family]);
      await runAndroidTask('WIDGET_ADDED', family);
    }
  }

  async function readWidget(family: WidgetFamily) {
    await flushPromises();
    if (Platform.OS === 'ios') {
      const { current, stale, staleAt } = loadedTimeline;
      const { texts, links } = (testServices.getNow() < staleAt ? current : stale)[family];
      return { texts: texts.map(({ text }) => text), links: links.map(({ link }) => link) };
    }
    const nodes = flattenTree(mockDrawnTrees.get(ANDROID_WIDGETS[family].widgetId)!);
    return {
      texts: nodes.flatMap(({ props }) => props.text ?? []),
      links: nodes.flatMap(({ props }) => props.clickActionData?.uri ?? []),
    };
  }

  return { ...device, triggerSystemRefresh, addWidget, readWidget };
}

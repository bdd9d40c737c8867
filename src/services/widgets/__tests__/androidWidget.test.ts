import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createEmptySnapshot } from '@/engines/snapshot';
import { createExampleSnapshot, LINK_STATE } from '@/engines/snapshot/__tests__/snapshotExamples';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import appConfig from '../../../../app.json';

const SMALLEST = { width: 110, height: 110 };
const SQUARE = { width: 170, height: 170 };
const TALL = { width: 130, height: 220 };
const WIDE = { width: 340, height: 170 };
const WEEK_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

// The library converts the components to the tree that its Java code draws. Only that Java module is replaced.
const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
jest.replaceProperty(Platform, 'OS', 'android');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const getFontScale = jest.spyOn(PixelRatio, 'getFontScale');
const { createDeviceWidgetService } = require('../deviceWidgetService.android');

let keyValueStore;
let widgetService;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T19:00') });
  getFontScale.mockReturnValue(1);
  nativeModule.getWidgetInfo.mockResolvedValue([]);
  nativeModule.drawWidgetById.mockClear();
  keyValueStore = createMMKV();
  widgetService = createDeviceWidgetService(keyValueStore);
});

/** Runs the task that Android starts with the app closed, and returns the light and dark trees that it draws. */
async function runHeadlessTask(date, size = SQUARE, widgetAction = 'WIDGET_UPDATE') {
  jest.setSystemTime(new Date(`${date}T00:30`));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, widgetName: 'Today', widgetId: 1, ...size });
  return nativeModule.drawWidgetById.mock.lastCall?.[0];
}

function listTextProps(tree) {
  return tree.type === 'TextWidget' ? [tree.props] : tree.children.flatMap(listTextProps);
}

function listTexts(tree) {
  return listTextProps(tree).map((props) => props.text);
}

describe('with Monday’s session done and the app closed', () => {
  beforeEach(() => widgetService.publishSnapshot(createExampleSnapshot()));

  it.each([
    ['2027-01-04', ['TODAY', 'Done for today', 'Next: Wednesday', '1-day streak']],
    ['2027-01-05', ['TODAY', 'Rest day', 'Next: tomorrow', '1-day streak']],
    ['2027-01-06', ['TODAY', 'Core and calm', '20 min · 3 steps', '1-day streak']],
    ['2027-01-08', ['TODAY', 'Core and calm', '20 min · 3 steps', 'A fresh start']],
    ['2027-01-19', ['SORREL', 'Welcome back', 'Open Sorrel to refresh']],
  ])('shows on %s the texts %j', async (date, expectedTexts) => {
    expect(listTexts((await runHeadlessTask(date)).light)).toEqual(expectedTexts);
  });

  it('drops the heading at the smallest size', async () => {
    const { light } = await runHeadlessTask('2027-01-05', SMALLEST, 'WIDGET_RESIZED');

    expect(listTexts(light)).toEqual(['Rest day', 'Next: tomorrow', '1-day streak']);
  });

  it.each([WIDE, TALL])('adds the week at %j', async (size) => {
    const { light } = await runHeadlessTask('2027-01-05', size, 'WIDGET_ADDED');

    expect(listTexts(light)).toEqual(['TODAY', 'Rest day', 'Next: tomorrow', ...WEEK_INITIALS, '1-day streak']);
  });

  it('draws a light and a dark tree', async () => {
    const { light, dark } = await runHeadlessTask('2027-01-06');

    expect([light, dark].map((tree) => [tree.props.backgroundColor, listTextProps(tree)[1].color])).toEqual([
      [LIGHT_COLORS.background, LIGHT_COLORS.text],
      [DARK_COLORS.background, DARK_COLORS.text],
    ]);
  });

  it('describes the image to a screen reader', async () => {
    const { light } = await runHeadlessTask('2027-01-06');

    expect(light.props.accessibilityLabel).toBe('Sorrel. Core and calm. 20 minutes. 1-day streak');
  });

  it('enlarges its captions with the system text size only where they have room', async () => {
    const getStreakSize = async (size) =>
      listTextProps((await runHeadlessTask('2027-01-06', size)).light).at(-1).fontSize;
    const [smallestSize, squareSize] = [await getStreakSize(SMALLEST), await getStreakSize(SQUARE)];

    getFontScale.mockReturnValue(2);

    expect(await getStreakSize(SMALLEST)).toBeCloseTo(smallestSize);
    expect(await getStreakSize(SQUARE)).toBeGreaterThan(squareSize);
  });
});

it.each([
  [0, SMALLEST, 'A fresh start'],
  [99, SMALLEST, '99-day streak'],
  [365, SMALLEST, '365 days'],
  [1825, SMALLEST, '1,825 days'],
  [1825, TALL, '1,825 days'],
  [1825, SQUARE, '1,825-day streak'],
  [1825, WIDE, '1,825-day streak'],
])('fits a streak of %i at %j as "%s"', async (streak, size, expectedLabel) => {
  const snapshot = createExampleSnapshot();
  await widgetService.publishSnapshot({ ...snapshot, days: [{ ...snapshot.days[0], streak }] });

  expect(listTexts((await runHeadlessTask('2027-01-04', size)).light).at(-1)).toBe(expectedLabel);
});

it('asks to adjust a profile that leaves no plan', async () => {
  await widgetService.publishSnapshot(createExampleSnapshot({ plans: [] }));

  expect(listTexts((await runHeadlessTask('2027-01-06')).light)).toContain('Adjust your plan');
});

it('names no weekday for a session more than a week ahead', async () => {
  await widgetService.publishSnapshot(createExampleSnapshot({ preferredDays: [5], nextSessionDate: '2027-01-15' }));

  expect(listTexts((await runHeadlessTask('2027-01-05')).light)).toContain('More next week');
});

it.each([
  ['no snapshot', undefined, 'Let’s begin'],
  ['the snapshot before onboarding', JSON.stringify(createEmptySnapshot(LINK_STATE)), 'Let’s begin'],
  ['an unknown version', JSON.stringify({ ...createExampleSnapshot(), version: 2 }), 'Welcome back'],
  ['malformed JSON', '{"version":1,', 'Welcome back'],
])('shows a placeholder that opens Today for %s', async (_, snapshotJson, expectedTitle) => {
  if (snapshotJson) keyValueStore.set('widgetSnapshot', snapshotJson);

  const { light } = await runHeadlessTask('2027-01-06', WIDE);

  expect(listTexts(light)).toEqual(['SORREL', expectedTitle, expect.stringContaining('Open Sorrel')]);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: `${appConfig.expo.scheme}:///` },
  });
});

it('redraws every placed widget when the app publishes', async () => {
  nativeModule.getWidgetInfo.mockResolvedValue([
    { widgetId: 1, ...SQUARE },
    { widgetId: 2, ...WIDE },
  ]);

  await widgetService.publishSnapshot(createExampleSnapshot());

  const drawings = nativeModule.drawWidgetById.mock.calls.map(([{ light }, name, id]) => [
    name,
    id,
    listTexts(light)[1],
  ]);
  expect(drawings).toEqual([
    ['Today', 1, 'Done for today'],
    ['Today', 2, 'Done for today'],
  ]);
});

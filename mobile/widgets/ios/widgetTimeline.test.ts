import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_GROUP_ID } from '@/constants/appIdentity';
import { FONTS } from '@/constants/theme';
import { createSampleState, createWidgetStates } from '@/dev/widgetGallery/widgetStates';
import { LANGUAGES } from '@/domain/journey';

import { buildWidgetSnapshot } from '../snapshot';
import { buildWidgetTimeline } from './widgetTimeline';

function readTargetFile(name: string) {
  return readFileSync(path.join(__dirname, '../../targets/widget', name), 'utf8');
}

/** The stored properties of each Decodable struct, as a map from name to Swift type. */
const swiftStructs = Object.fromEntries(
  [...readTargetFile('WidgetLayout.swift').matchAll(/^struct (\w+): Decodable \{(.*?)^\}/gms)].map(
    ([, name, body]) => [
      name,
      Object.fromEntries(
        [...body.matchAll(/^ {2}let (\w+): (\S+)$/gm)].map((match) => match.slice(1)),
      ),
    ],
  ),
);

const SCALAR_CHECKS: Record<string, (value: unknown) => boolean> = {
  Bool: (value) => typeof value === 'boolean',
  Double: Number.isFinite,
  Int: Number.isInteger,
  String: (value) => typeof value === 'string',
  URL: (value) => /^senda:\/\/\S+$/.test(String(value)),
};

/** Returns the paths at which JSONDecoder would fail or would ignore a field. */
function findMismatches(value: unknown, swiftType: string, valuePath: string): string[] {
  if (swiftType in SCALAR_CHECKS) {
    return SCALAR_CHECKS[swiftType](value) ? [] : [`${valuePath} is not ${swiftType}`];
  }
  if (swiftType.startsWith('[')) {
    const elementType = swiftType.slice(1, -1);
    return (value as unknown[]).flatMap((item) => findMismatches(item, elementType, valuePath));
  }
  const fields = swiftStructs[swiftType];
  const record = value as Record<string, unknown>;
  return Object.keys({ ...fields, ...record }).flatMap((name) =>
    name in fields && name in record
      ? findMismatches(record[name], fields[name], `${valuePath}.${name}`)
      : [`${valuePath}.${name} exists on one side only`],
  );
}

test.each(createWidgetStates(0))('Swift has the fields of the timeline: $label', ({ changes }) => {
  const timeline = buildWidgetTimeline(buildWidgetSnapshot(createSampleState(changes), 0));

  expect(findMismatches(JSON.parse(JSON.stringify(timeline)), 'WidgetTimeline', '')).toEqual([]);
});

test('the extension reads the app’s App Group', () => {
  expect(readTargetFile('SharedContainer.swift')).toContain(`"${APP_GROUP_ID}"`);
});

test.each(Object.values(FONTS))('the extension bundles and registers %s', (fontName) => {
  expect(readTargetFile(`assets/${fontName}.ttf`)).not.toBe('');
  expect(readTargetFile('Info.plist')).toContain(`<string>${fontName}.ttf</string>`);
});

test('every string of the extension is in all three languages', () => {
  const { strings } = JSON.parse(readTargetFile('Localizable.xcstrings'));
  const source = readTargetFile('JourneyWidget.swift') + readTargetFile('JourneyView.swift');
  const keys = [...source.matchAll(/Text\("([\w.]+)"\)/g)].map(([, key]) => key);

  const languages = keys.map((key) => Object.keys(strings[key].localizations).sort());

  expect(languages).toEqual(Object.keys(strings).map(() => [...LANGUAGES].sort()));
});

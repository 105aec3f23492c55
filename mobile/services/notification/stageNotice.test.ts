import { getJourney } from '@/content/catalog';
import { createSampleRun, createSampleState } from '@/dev/widgetGallery/widgetStates';

import { buildStageNotice } from './stageNotice';

const run = createSampleRun('last-lantern', 0.2, 0);
const celebration = { id: 'celebration', runId: run.id };
const secretCoin = getJourney('last-lantern').coins.find(({ variant }) => variant === 'secret')!;

test('a stage notice names the milestone and journey in the user’s language', () => {
  const state = createSampleState({ runs: [run], deviceLanguage: 'es' });

  expect(
    buildStageNotice(state, {
      ...celebration,
      kind: 'stage',
      firstStageIndex: 0,
      lastStageIndex: 0,
    }),
  ).toEqual({
    title: 'Etapa 1 completada',
    body: 'La Tetera · El último farol',
    channelName: 'Etapa completada',
    link: `senda://runs/${run.id}`,
  });
});

test.each([
  { ...celebration, kind: 'journey' as const, coinIds: [secretCoin.id] },
  { ...celebration, kind: 'secret' as const, coinId: secretCoin.id },
])('a $kind notice does not reveal a secret coin', (subject) => {
  const { title, body } = buildStageNotice(createSampleState({ runs: [run] }), subject);

  expect(body).toBe('The Last Lantern');
  expect(title).not.toMatch(new RegExp(`coin|secret|${secretCoin.name.en}`, 'i'));
});

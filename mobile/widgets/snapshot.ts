import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { getRunLink, LIBRARY_LINK, TODAY_LINK } from '@/constants/links';
import { getJourney, getRunRoute } from '@/content/catalog';
import type { Language } from '@/domain/journey';
import { getNextWaypoint, getProgress } from '@/domain/progress';
import { getBaseRoute } from '@/domain/route';
import type { Instant, Run } from '@/domain/run';
import type { Appearance, Units } from '@/domain/settings';
import { getI18n } from '@/i18n';
import { getFormatter } from '@/i18n/format';
import { type AppState, selectLanguage } from '@/stores/appState';

import { buildSceneSnapshot, type SceneSnapshot } from './sceneSnapshot';
import { selectWidgetRuns } from './selectWidgetRun';

const MAX_JOURNEY_COUNT = 3;
const EMPTY_STATE_JOURNEY_ID = 'camino-sarria';

export type JourneySnapshot = {
  link: string;
  accessibilityLabel: string;
  title: string;
  percentText: string;
  /** `Stage 2`. */
  stageText: string;
  /** The milestone at which the current stage ends. */
  stageName: string;
  /** The distance to that milestone. */
  remainingText: string;
  /** `remainingText` without words, for a narrow widget. Empty once the run is complete. */
  distanceText: string;
  /** Null unless the run is active and a sight comes before the milestone. */
  sightText: string | null;
  /** Null while the run is active. */
  statusText: string | null;
  /** The walked fraction of each stage. */
  stageFractions: number[];
  scene: SceneSnapshot;
};

export type EmptySnapshot = { title: string; action: string; link: string; scene: SceneSnapshot };

/** Everything that the widgets show, localized and independent of their size. */
export type WidgetSnapshot = {
  appearance: Appearance;
  /** The widget journey first. */
  journeys: JourneySnapshot[];
  /** Null unless `journeys` is empty. */
  empty: EmptySnapshot | null;
  /** Null while steps can be read. */
  accessBanner: { text: string; link: string } | null;
  /** The midnight after the last health read. From then on the widgets show `updatedText`. */
  staleAt: Instant;
  updatedText: string;
};

function buildJourneySnapshot(run: Run, language: Language, units: Units): JourneySnapshot {
  const { t } = getI18n(language);
  const { formatPercent, formatRemainingDistance } = getFormatter(language, units);
  const route = getRunRoute(run);
  const progress = getProgress(route, run.progressM);
  const waypoint = getNextWaypoint(route, run.progressM);

  const number = progress.stage.index + 1;
  const title = route.journey.title[language];
  const percentText = formatPercent(progress.percent);
  const stageName = progress.stage.name[language];
  const distance = formatRemainingDistance(progress.stageRemainingM);
  const remainingText = progress.isComplete
    ? t('widget.arrived')
    : t('widget.remaining', { distance });
  const statusText =
    run.state === 'active' ? null : t(run.state === 'paused' ? 'widget.paused' : 'widget.finished');
  const sightText =
    run.state === 'active' && waypoint?.kind === 'sight'
      ? t('widget.nextSight', {
          name: waypoint.name[language],
          distance: formatRemainingDistance(waypoint.remainingM),
        })
      : null;
  const stageOfCount = t('widget.stageOfCount', { number, total: route.stages.length });

  return {
    link: getRunLink(run.id),
    accessibilityLabel: [title, statusText, percentText, stageOfCount, stageName, remainingText]
      .filter(Boolean)
      .join(', '),
    title,
    percentText,
    stageText: t('widget.stage', { number }),
    stageName,
    remainingText,
    distanceText: progress.isComplete ? '' : distance,
    sightText,
    statusText,
    stageFractions: route.stages.map(({ startM, lengthM }) =>
      Math.min(Math.max((run.progressM - startM) / lengthM, 0), 1),
    ),
    scene: buildSceneSnapshot(route, progress),
  };
}

function buildEmptySnapshot(language: Language): EmptySnapshot {
  const { t } = getI18n(language);
  const route = getBaseRoute(getJourney(EMPTY_STATE_JOURNEY_ID));
  return {
    title: t('widget.emptyTitle'),
    action: t('widget.emptyAction'),
    link: LIBRARY_LINK,
    scene: buildSceneSnapshot(route, getProgress(route, 0)),
  };
}

export function buildWidgetSnapshot(state: AppState, now: Instant): WidgetSnapshot {
  const language = selectLanguage(state);
  const { appearance, units } = state.settings;
  const { t } = getI18n(language);
  const readAt = state.lastReadAt ?? now;
  const needsAccess = state.healthStatus !== null && state.healthStatus !== 'granted';
  const runs = selectWidgetRuns(state).slice(0, MAX_JOURNEY_COUNT);

  return {
    appearance,
    journeys: runs.map((run) => buildJourneySnapshot(run, language, units)),
    empty: runs.length === 0 ? buildEmptySnapshot(language) : null,
    accessBanner: needsAccess ? { text: t('widget.allowAccess'), link: TODAY_LINK } : null,
    staleAt: startOfDay(addDays(readAt, 1)).getTime(),
    updatedText: t('widget.updated', {
      date: getFormatter(language, units).formatDate(readAt, 'dayMonth'),
    }),
  };
}

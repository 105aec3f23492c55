import { getRunLink } from '@/constants/links';
import { getRunRoute } from '@/content/catalog';
import type { Celebration } from '@/domain/run';
import { getI18n } from '@/i18n';
import { type AppState, selectLanguage } from '@/stores/appState';

import type { StageNotice } from './notificationService';

/** Names no coin, so a secret one is revealed only by its sheet. */
export function buildStageNotice(state: AppState, celebration: Celebration): StageNotice {
  const run = state.runs.find(({ id }) => id === celebration.runId);
  if (!run) {
    throw new Error(`Celebration ${celebration.id} has unknown runId ${celebration.runId}`);
  }
  const language = selectLanguage(state);
  const { t } = getI18n(language);
  const { journey, stages } = getRunRoute(run);
  const notice = {
    body: journey.title[language],
    channelName: t('widget.notice.channel'),
    link: getRunLink(run.id),
  };

  switch (celebration.kind) {
    case 'stage': {
      const first = celebration.firstStageIndex + 1;
      const last = celebration.lastStageIndex + 1;
      return {
        ...notice,
        title:
          first === last
            ? t('widget.notice.stageTitle', { number: last })
            : t('widget.notice.stagesTitle', { first, last }),
        body: `${stages[celebration.lastStageIndex].name[language]} · ${notice.body}`,
      };
    }
    case 'journey':
      return { ...notice, title: t('widget.notice.journeyTitle') };
    case 'secret':
      return { ...notice, title: t('widget.notice.discoveryTitle') };
  }
}

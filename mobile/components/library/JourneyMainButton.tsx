import type { ReactElement } from 'react';

import Button from '@/components/ui/Button';
import { findUnfinishedRun, hasCompletedRun, requiresVoyager } from '@/domain/availability';
import type { Journey } from '@/domain/journey';
import { useAppState, useIsVoyager } from '@/hooks/useAppStore';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';
import { useRunActions } from '@/hooks/useRunActions';

type Props = { journey: Journey; extended: boolean };

/** Continue for a journey with an unfinished run, and otherwise Start or Walk again. */
export default function JourneyMainButton({ journey, extended }: Props): ReactElement {
  const { t } = useLocale();
  const { openRun } = useDestinations();
  const { startRun } = useRunActions();
  const isVoyager = useIsVoyager();
  const runs = useAppState((state) => state.runs);
  const unfinishedRun = findUnfinishedRun(runs, journey.id);
  if (unfinishedRun) {
    return <Button label={t('detail.continue')} onPress={() => openRun(unfinishedRun.id)} />;
  }

  const options = { journeyId: journey.id, mode: 'normal', extended } as const;
  return (
    <Button
      label={t(hasCompletedRun(runs, journey.id) ? 'detail.walkAgain' : 'detail.start')}
      icon={requiresVoyager(journey, options) && !isVoyager ? 'lock-closed' : undefined}
      onPress={() => startRun(options)}
    />
  );
}

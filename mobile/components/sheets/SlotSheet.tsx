import type { ReactElement } from 'react';

import { illustrations } from '@/assets/illustrations';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import StatusMessage from '@/components/ui/StatusMessage';
import Text from '@/components/ui/Text';
import { getJourney } from '@/content/catalog';
import type { Run } from '@/domain/run';
import { getActiveRuns, getSlotRuns } from '@/domain/slots';
import { useAppActions, useAppState, useIsVoyager } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useRunActions } from '@/hooks/useRunActions';
import { useSheets, type SlotSheetRequest } from '@/hooks/useSheets';

import SheetVignette from './SheetVignette';
import SlotRunCard from './SlotRunCard';

type Props = { request: SlotSheetRequest; onClose: () => void };

export default function SlotSheet({ request, onClose }: Props): ReactElement {
  const { reason, journeyId, onRetry } = request;
  const actions = useAppActions();
  const { getAbandonItem } = useRunActions();
  const { openSheet } = useSheets();
  const { t, language } = useLocale();
  const isVoyager = useIsVoyager();
  const runs = useAppState((state) => state.runs);
  const isStart = reason === 'start';
  const blockingRuns = isStart ? getSlotRuns(runs) : getActiveRuns(runs);
  const title = getJourney(journeyId).title[language];

  // A paused run keeps its slot, so pausing allows a resume but not a start.
  const pauseRun = (run: Run): void => {
    actions.pauseRun(run.id);
    if (!isStart) {
      onRetry();
    }
  };

  return (
    <Sheet
      art={<SheetVignette image={illustrations.fork} />}
      title={t(isVoyager ? 'slot.titleMany' : 'slot.titleOne')}
      onClose={onClose}
    >
      {blockingRuns.some(({ state }) => state === 'paused') ? (
        <StatusMessage
          message={t(isVoyager ? 'slot.pausedVoyager' : 'slot.pausedFree', { title })}
        />
      ) : (
        <Text tone="muted" className="-mt-2 text-center">
          {t(isStart ? 'slot.startBody' : 'slot.resumeBody', { title })}
        </Text>
      )}
      {blockingRuns.map((run) => (
        <SlotRunCard
          key={run.id}
          run={run}
          onPause={() => pauseRun(run)}
          onAbandon={isStart ? getAbandonItem(run, onRetry).onSelect : undefined}
        />
      ))}
      {!isVoyager && (
        <Button
          label={t('slot.upgrade')}
          onPress={() => openSheet({ kind: 'paywall', onSubscribed: onRetry })}
        />
      )}
    </Sheet>
  );
}

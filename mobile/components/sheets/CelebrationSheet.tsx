import { notificationAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';

import type { Celebration } from '@/domain/run';
import { useAppActions, useRun } from '@/hooks/useAppStore';

import JourneyCompleteSheet from './JourneyCompleteSheet';
import SecretCoinSheet from './SecretCoinSheet';
import StageCompleteSheet from './StageCompleteSheet';

type Props = { celebration: Celebration };

export default function CelebrationSheet({ celebration }: Props): ReactElement | null {
  const actions = useAppActions();
  const run = useRun(celebration.runId);
  const onClose = (): void => actions.dismissCelebration(celebration.id);
  useEffect(() => void notificationAsync(), []);
  if (!run) {
    return null;
  }

  switch (celebration.kind) {
    case 'stage':
      return (
        <StageCompleteSheet
          run={run}
          firstStageIndex={celebration.firstStageIndex}
          lastStageIndex={celebration.lastStageIndex}
          onClose={onClose}
        />
      );
    case 'journey':
      return <JourneyCompleteSheet run={run} coinIds={celebration.coinIds} onClose={onClose} />;
    case 'secret':
      return <SecretCoinSheet coinId={celebration.coinId} onClose={onClose} />;
  }
}

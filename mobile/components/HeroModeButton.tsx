import type { ReactElement } from 'react';

import Button from '@/components/ui/Button';
import type { Journey } from '@/domain/journey';
import { useIsVoyager } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useRunActions } from '@/hooks/useRunActions';

type Props = { journey: Journey; extended: boolean; onStarted?: () => void };

export default function HeroModeButton({ journey, extended, onStarted }: Props): ReactElement {
  const { t } = useLocale();
  const { startRun } = useRunActions();
  return (
    <Button
      label={t('celebration.replayHero')}
      icon={useIsVoyager() ? 'flame' : 'lock-closed'}
      variant="secondary"
      size="small"
      className="grow"
      onPress={() => startRun({ journeyId: journey.id, mode: 'hero', extended }, onStarted)}
    />
  );
}

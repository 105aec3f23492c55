import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import { estimateDuration } from '@/domain/pace';
import { useLocale } from '@/hooks/useLocale';

type Props = { distanceM: number; dailyPaceM: number };

export default function PaceRow({ distanceM, dailyPaceM }: Props): ReactElement {
  const { t } = useLocale();
  const { unit, count } = estimateDuration(distanceM, dailyPaceM);
  const label = unit === 'Years' ? t('detail.paceYears') : t(`detail.pace${unit}`, { count });
  return <Row icon="time" label={label} hint={t('detail.paceHint')} />;
}

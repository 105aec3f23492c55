import type { ReactElement } from 'react';

import SwitchRow from '@/components/ui/SwitchRow';
import type { Journey } from '@/domain/journey';
import { getBaseRoute, getRoute } from '@/domain/route';
import { useIsVoyager } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';

type Props = { journey: Journey; isOn: boolean; onChange: (isOn: boolean) => void };

export default function ExtendedRouteRow({ journey, isOn, onChange }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const { openSheet } = useSheets();
  const isVoyager = useIsVoyager();
  const { stages, totalM } = getRoute(journey, { mode: 'normal', extended: true });

  const changeValue = (nextIsOn: boolean): void => {
    if (nextIsOn && !isVoyager) {
      openSheet({ kind: 'paywall', onSubscribed: () => onChange(true) });
    } else {
      onChange(nextIsOn);
    }
  };

  return (
    <SwitchRow
      icon={isVoyager ? 'trail-sign' : 'lock-closed'}
      label={t('common.extendedRoute')}
      hint={t('detail.extendedHint', {
        distance: formatter.formatLength(totalM - getBaseRoute(journey).totalM),
        destination: stages[stages.length - 1].name[language],
      })}
      isOn={isOn}
      onChange={changeValue}
    />
  );
}

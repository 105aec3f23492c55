import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';

import PaywallSheet from '@/components/paywall/PaywallSheet';
import { useSheets, type SheetRequest } from '@/hooks/useSheets';

import CoinSheet from './CoinSheet';
import LinkDeviceSheet from './LinkDeviceSheet';
import PrivacySheet from './PrivacySheet';
import RunSheet from './RunSheet';
import SlotSheet from './SlotSheet';
import TermsSheet from './TermsSheet';
import WidgetHelpSheet from './WidgetHelpSheet';

type Props = { request: SheetRequest; blurTargetRef: RefObject<View | null> };

export default function RequestedSheet({ request, blurTargetRef }: Props): ReactElement {
  const { closeSheet } = useSheets();
  const onClose = (): void => closeSheet(request.kind);

  switch (request.kind) {
    case 'paywall':
      return (
        <PaywallSheet
          blurTargetRef={blurTargetRef}
          onSubscribed={request.onSubscribed}
          onClose={onClose}
        />
      );
    case 'slot':
      return <SlotSheet request={request} onClose={onClose} />;
    case 'coin':
      return <CoinSheet coin={request.coin} onClose={onClose} />;
    case 'stages':
    case 'milestone':
    case 'sight':
      return <RunSheet request={request} onClose={onClose} />;
    case 'widgetHelp':
      return <WidgetHelpSheet onClose={onClose} />;
    case 'linkDevice':
      return <LinkDeviceSheet onClose={onClose} />;
    case 'privacy':
      return <PrivacySheet onClose={onClose} />;
    case 'terms':
      return <TermsSheet onClose={onClose} />;
  }
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import type { StageStatus } from '@/domain/progress';
import type { RouteStage } from '@/domain/route';
import { useLocale } from '@/hooks/useLocale';

const MARKER_CLASSES: Record<StageStatus, string> = {
  reached: 'bg-accent',
  current: 'border-2 border-accent',
  ahead: 'bg-raised',
};

type Props = { stage: RouteStage; status: StageStatus };

/** The cells of a row in a list of stages: its marker, name and length. */
export default function StageHeading({ stage, status }: Props): ReactElement {
  const { language, formatter } = useLocale();
  return (
    <>
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${MARKER_CLASSES[status]}`}
      >
        {status === 'reached' ? (
          <Icon name="checkmark" size={18} tone="onAccent" />
        ) : (
          <Text variant="captionBold" maxFontSizeMultiplier={1.2}>
            {formatter.formatInteger(stage.order)}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {stage.name[language]}
        </Text>
        <Text variant="caption" tone="muted">
          {formatter.formatDistance(stage.lengthM)}
        </Text>
      </View>
    </>
  );
}

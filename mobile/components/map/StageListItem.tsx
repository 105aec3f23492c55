import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import StageHeading from '@/components/StageHeading';
import Icon from '@/components/ui/Icon';
import { getStageStatus } from '@/domain/progress';
import type { RouteStage } from '@/domain/route';
import type { Run } from '@/domain/run';
import { useStageLabel } from '@/hooks/useStageLabel';

import StageStory from './StageStory';

type Props = { run: Run; stage: RouteStage };

export default function StageListItem({ run, stage }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-t border-raised">
      <Pressable
        role="button"
        aria-label={useStageLabel(run, stage)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[56px] flex-row items-center gap-3 py-2 active:opacity-70"
      >
        <StageHeading stage={stage} status={getStageStatus(stage, run.progressM)} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} tone="muted" />
      </Pressable>
      {isExpanded && (
        <View className="pb-5">
          <StageStory run={run} stage={stage} />
        </View>
      )}
    </View>
  );
}

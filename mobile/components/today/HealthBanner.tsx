import type { ReactElement } from 'react';

import { illustrations } from '@/assets/illustrations';
import Banner from '@/components/ui/Banner';
import { useHealthAccess } from '@/hooks/useHealthAccess';

export default function HealthBanner(): ReactElement | null {
  const { problem, changeAccess } = useHealthAccess();
  return (
    problem && (
      <Banner
        image={illustrations.noSteps}
        title={problem.title}
        body={problem.body}
        action={{ label: problem.actionLabel, onPress: changeAccess }}
      />
    )
  );
}

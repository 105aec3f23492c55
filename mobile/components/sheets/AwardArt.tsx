import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import JourneyHero from '@/components/JourneyHero';
import Entrance from '@/components/ui/Entrance';
import Picture from '@/components/ui/Picture';

const AWARD_SIZES = [132, 116, 92, 72];

type Props = {
  journeyId: string;
  /** Replaces the picture of the base route's destination. */
  scene?: ReactNode;
  awardImages: number[];
};

/** The journey's destination, with the coins or the stamp earned appearing slowly over its edge. */
export default function AwardArt({ journeyId, scene, awardImages }: Props): ReactElement {
  const size = AWARD_SIZES[awardImages.length - 1];
  return (
    <View>
      {scene ?? <JourneyHero journeyId={journeyId} aspectRatio={390 / 230} />}
      {awardImages.length > 0 && (
        <View className="-mb-4 flex-row justify-center" style={{ marginTop: -size * 0.6 }}>
          {awardImages.map((image, index) => (
            <Entrance key={index} effect="reveal" index={3 + index}>
              <Picture source={image} style={{ width: size, height: size }} />
            </Entrance>
          ))}
        </View>
      )}
    </View>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { illustrations } from '@/assets/illustrations';
import OnboardingCard from '@/components/OnboardingCard';
import ArtStatusBar from '@/components/ui/ArtStatusBar';
import Button from '@/components/ui/Button';
import { useAppActions } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useScreenSize } from '@/hooks/useScreenSize';

const PAGES = [
  { key: 'walk', image: illustrations.onboardingWalk },
  { key: 'journey', image: illustrations.onboardingJourney },
  { key: 'privacy', image: illustrations.onboardingPrivacy },
] as const;

const PAGE_TOLERANCE = 0.001;

export default function OnboardingScreen(): ReactElement {
  const actions = useAppActions();
  const { t } = useLocale();
  const { width } = useScreenSize();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isConnecting, setIsConnecting] = useState(false);
  const isLastPage = pageIndex === PAGES.length - 1;

  const showNextPage = (): void => {
    setPageIndex(pageIndex + 1);
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  };

  // Only an offset at a page counts, so the scroll that Next starts does not reset the index.
  const trackPage = (position: number): void => {
    if (Math.abs(position - Math.round(position)) < PAGE_TOLERANCE) {
      setPageIndex(Math.round(position));
    }
  };

  const connectHealth = (): void => {
    setIsConnecting(true);
    void actions.connectHealth().then(actions.completeOnboarding);
  };

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom + 8 }}>
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onScroll={({ nativeEvent }) => trackPage(nativeEvent.contentOffset.x / width)}
      >
        {PAGES.map(({ key, image }, index) => (
          <OnboardingCard
            key={key}
            image={image}
            title={t(`onboarding.${key}.title`)}
            body={t(`onboarding.${key}.body`)}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View className="gap-1 px-5">
        <View
          accessible
          role="img"
          aria-label={t('onboarding.page', { page: pageIndex + 1, total: PAGES.length })}
          className="flex-row justify-center gap-2 py-4"
        >
          {PAGES.map(({ key }, index) => (
            <View
              key={key}
              className={`h-2 rounded-full ${index === pageIndex ? 'w-6 bg-accent' : 'w-2 bg-muted'}`}
            />
          ))}
        </View>
        <Button
          label={t(isLastPage ? 'onboarding.connect' : 'onboarding.next')}
          icon={isLastPage ? 'heart' : undefined}
          isBusy={isConnecting}
          onPress={isLastPage ? connectHealth : showNextPage}
        />
        <View className="min-h-11">
          {isLastPage && (
            <Button
              label={t('onboarding.notNow')}
              variant="plain"
              size="small"
              onPress={actions.completeOnboarding}
            />
          )}
        </View>
      </View>
      <ArtStatusBar />
    </View>
  );
}

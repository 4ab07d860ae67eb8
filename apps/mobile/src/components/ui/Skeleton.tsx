import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';

const PULSE_DURATION_MS = 1000;

/** Pulsing blocks of the given heights, shaped like the content that is loading. */
export function Skeleton({
  heights = [72, 72, 72],
}: {
  heights?: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.5));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.3, 0.7].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps), { resetBeforeIteration: false });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      testID="skeleton"
      style={{ opacity, gap: spacing.md }}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radii.card, backgroundColor: colors.track }}
        />
      ))}
    </Animated.View>
  );
}

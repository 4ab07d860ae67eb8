import type { BadgeId } from '@tarelka/core/account/billing/badges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BADGE_ILLUSTRATIONS, BADGE_VIEW_SIZE } from '../../../constants/badgeIllustrations';

const RADIUS = BADGE_VIEW_SIZE / 2;

/** The default `size` fits beside a name. A badge that a newer server added renders nothing. */
export function BadgeIcon({
  badgeId,
  size = 20,
}: {
  badgeId: BadgeId;
  size?: number;
}): ReactElement | null {
  const { t } = useTranslation('rewards');
  if (!(badgeId in BADGE_ILLUSTRATIONS)) return null;
  const { background, shapes } = BADGE_ILLUSTRATIONS[badgeId];
  return (
    <View
      accessible
      role="img"
      aria-label={t('badgeLabel', { name: t(`badges.${badgeId}.name`) })}
      testID={`badge-${badgeId}`}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${BADGE_VIEW_SIZE} ${BADGE_VIEW_SIZE}`}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={background} />
        {shapes.map(([path, color, strokeWidth]) =>
          strokeWidth ? (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          ) : (
            <Path key={path} d={path} fill={color} />
          ),
        )}
      </Svg>
    </View>
  );
}

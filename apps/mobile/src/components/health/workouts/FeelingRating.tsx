import { FEELINGS, type Feeling } from '@tarelka/core/health/workouts/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StarIcon } from 'react-native-star-rating-widget';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

interface FeelingRatingProps {
  value: Feeling | null;
  onChange: (feeling: Feeling | null) => unknown;
}

/**
 * The library's stars as radio buttons: its own slider captures scrolling and has no keyboard
 * support. Pressing the selected star clears the rating.
 */
export function FeelingRating({ value, onChange }: FeelingRatingProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { colors } = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="subtitle" align="center">
        {t('feeling.question')}
      </AppText>
      <Row role="radiogroup" aria-label={t('feeling.question')} justify="center">
        {FEELINGS.map((feeling, index) => {
          const isFilled = feeling <= (value ?? 0);
          return (
            <Touchable
              key={feeling}
              role="radio"
              aria-checked={feeling === value}
              aria-label={t(`feeling.${feeling}`)}
              onPress={() => onChange(feeling === value ? null : feeling)}
            >
              <StarIcon
                index={index}
                type={isFilled ? 'full' : 'empty'}
                size={MIN_TOUCH_SIZE}
                color={isFilled ? colors.accent : colors.strongBorder}
              />
            </Touchable>
          );
        })}
      </Row>
      <AppText aria-live="polite" variant="small" color="secondary" align="center">
        {t(`feeling.${value ?? 'scale'}`)}
      </AppText>
    </Card>
  );
}

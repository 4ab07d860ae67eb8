import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { Touchable, type PressHandler } from '../../ui/Touchable';

export const MEAL_COVER_SIZE = 48;

interface MealRowProps {
  leading: ReactNode;
  /** Joined into one line above the title. */
  captions: readonly (string | false)[];
  title: string;
  subtitle?: string;
  onPress?: PressHandler;
  trailing?: ReactNode;
  testID: string;
  /** Keeps the title to one line and reduces the padding. */
  isCompact?: boolean;
}

/** The compact row of every list of planned or suggested meals. */
export function MealRow({
  leading,
  captions,
  title,
  subtitle,
  onPress,
  trailing,
  testID,
  isCompact,
}: MealRowProps): ReactElement {
  const contentStyle = [styles.content, isCompact && styles.compactContent];
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="caption" color="tertiary">
          {captions.filter(Boolean).join(' · ')}
        </AppText>
        <AppText testID="meal-title" variant="label" numberOfLines={isCompact ? 1 : 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondary" isNumeric>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  compactContent: { paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export function RadioCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.card,
              isSelected && styles.selectedCard,
              {
                backgroundColor: colors.card,
                borderColor: isSelected ? colors.accent : colors.border,
              },
            ]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isSelected ? 'accent' : 'tertiary'}
            />
            <Column isFlexible>
              <AppText variant="title">{option.label}</AppText>
              {option.description ? (
                <AppText variant="small" color="secondary">
                  {option.description}
                </AppText>
              ) : null}
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2 },
});

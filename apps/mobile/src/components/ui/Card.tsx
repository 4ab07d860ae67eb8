import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable, type PressHandler } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: PressHandler;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: spacing.md, backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <Column style={cardStyle} {...viewProps} />
  );
}

interface SectionProps {
  title: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** Content under an overline heading. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <AppText role="heading" variant="overline" color="secondary" isFlexible>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.panel },
  section: { marginTop: spacing.sm },
});

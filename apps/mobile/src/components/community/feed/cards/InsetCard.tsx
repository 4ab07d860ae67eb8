import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { Card } from '../../../ui/Card';

/** A card inside a post. */
export function InsetCard(props: Omit<ComponentProps<typeof Card>, 'style'>): ReactElement {
  return <Card style={[styles.card, { backgroundColor: useTheme().colors.page }]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: spacing.md, borderRadius: radii.card } });

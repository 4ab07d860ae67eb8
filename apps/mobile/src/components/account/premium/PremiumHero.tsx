import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Column } from '../../ui/Layout';

interface PremiumHeroProps {
  icon: IconName;
  title: string;
  message: string;
  testID?: string;
}

export function PremiumHero({ icon, title, message, testID }: PremiumHeroProps): ReactElement {
  const { tints } = useTheme();
  return (
    <Column testID={testID} gap="sm" align="center" style={styles.hero}>
      <View style={[styles.disc, { backgroundColor: tints.premium }]}>
        <Icon name={icon} size={36} color="premium" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import type { PressHandler } from '../../ui/Touchable';

interface LogTileProps {
  title: string;
  /** One line each. */
  captions: readonly string[];
  onPress: PressHandler;
  testID: string;
}

/** Logs a food or a meal with one tap. */
export function LogTile({ title, captions, onPress, testID }: LogTileProps): ReactElement {
  const { t } = useTranslation('addFood');
  return (
    <Card
      testID={testID}
      accessibilityLabel={t('addItem', { name: title })}
      onPress={onPress}
      style={styles.tile}
    >
      <Column style={styles.text}>
        <AppText variant="smallStrong" numberOfLines={1}>
          {title}
        </AppText>
        {captions.map((caption, index) => (
          <AppText key={index} variant="caption" color="secondary" numberOfLines={1}>
            {caption}
          </AppText>
        ))}
      </Column>
      <Icon name="add-circle" size={24} color="accent" />
    </Card>
  );
}

/** A row of tiles that scrolls to the edges of the screen. */
export function TileStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 220,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});

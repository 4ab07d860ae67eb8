import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { logWater, useWaterDay } from '../../../stores/diary/entries/waterStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Skeleton } from '../../ui/Skeleton';
import { Touchable } from '../../ui/Touchable';
import { WaterSheet } from './WaterSheet';

export function WaterCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { glassMl, formatVolumeProgress } = useVolumeUnit();
  const totalMl = useWaterDay(date).data?.totalMl;
  const targetMl = useTargets(date).data?.values.waterMl;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (totalMl === undefined || targetMl === undefined) return <Skeleton heights={[62]} />;

  function addGlass(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    return logWater(date, glassMl);
  }

  return (
    <Card testID="water-card" style={styles.card}>
      <Row gap="md">
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
          <IconTile name="water" color="water" />
          <Column gap="xs" isFlexible>
            <Row align="baseline" justify="space-between" isWrapping style={styles.caption}>
              <AppText variant="subtitle">{t('common:nutrients.water')}</AppText>
              <AppText variant="small" color="secondary" isNumeric>
                {formatVolumeProgress(totalMl, targetMl)}
              </AppText>
            </Row>
            <ProgressBar value={totalMl} max={targetMl} color="water" thickness={6} />
          </Column>
        </Touchable>
        <IconButton
          variant="secondary"
          color="accent"
          icon="add"
          label={t('water.addGlass')}
          onPress={addGlass}
        />
      </Row>
      {isSheetOpen && <WaterSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  caption: { rowGap: 0 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { TargetSheet } from './TargetSheet';

/** `children` show the calorie target of `date`; a press opens its sum. */
export function TargetButton({
  date,
  children,
}: {
  date: LocalDate;
  children: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation('targets');
  const { formatNumber } = useFormatters();
  const targets = useTargets(date).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!targets) return null;
  const { kcal, extraKcal } = targets.allowance;
  return (
    <>
      <Touchable
        accessibilityHint={t('button.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Column style={styles.text}>
          {children}
          {extraKcal > 0 && (
            <AppText variant="caption" color="accent" isNumeric>
              {t(kcal > 0 ? 'button.activityAdded' : 'button.activityNotAdded', {
                kcal: formatNumber(kcal || extraKcal),
              })}
            </AppText>
          )}
        </Column>
        <Icon name="information-circle-outline" size={16} color="secondary" />
      </Touchable>
      {isSheetOpen && <TargetSheet targets={targets} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: spacing.xs },
});

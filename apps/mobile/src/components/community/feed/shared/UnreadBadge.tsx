import { MAX_UNREAD_COUNT } from '@tarelka/core/community/groups/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { AppText } from '../../../ui/AppText';

export function UnreadBadge({
  count,
  style,
}: {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('unread', { total: count })}
      testID="unread-badge"
      style={[styles.badge, { backgroundColor: colors.accent }, style]}
    >
      <AppText
        variant="smallStrong"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.2}
        isNumeric
      >
        {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});

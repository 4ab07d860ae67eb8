import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OwnAvatar } from '../../community/feed/members/OwnAvatar';
import { Touchable } from '../../ui/Touchable';

export function AccountButton(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Touchable
      aria-label={t('title')}
      onPress={() => router.push('/settings')}
      style={styles.button}
    >
      <OwnAvatar />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

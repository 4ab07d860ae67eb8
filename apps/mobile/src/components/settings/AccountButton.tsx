import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../stores/accountStore';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';

export function AccountButton(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Touchable
      aria-label={t('title')}
      onPress={() => router.push('/settings')}
      style={styles.button}
    >
      <Avatar name={useAccount().data?.name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export default function DiaryRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.diary')}>{null}</Screen>;
}

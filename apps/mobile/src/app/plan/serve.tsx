import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServeScreen } from '../../components/cooking/planning/ServeScreen';
import { QueryScreen } from '../../components/ui/QueryView';
import { useCookedPot } from '../../hooks/cooking/planning/useCookedPot';

export default function ServeRoute(): ReactElement {
  const { t } = useTranslation('planning');
  return (
    <QueryScreen title={t('serve.title')} query={useCookedPot()} skeletonHeights={[140, 240]}>
      {(cookedPot) => <ServeScreen {...cookedPot} />}
    </QueryScreen>
  );
}

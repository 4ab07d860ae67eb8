import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionDetails } from '../../components/health/metrics/ConnectionDetails';
import { ConnectPrompt } from '../../components/health/metrics/ConnectPrompt';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useHealthConnection } from '../../stores/health/metrics/connectionStore';

export default function HealthConnectionRoute(): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Screen title={t('connection.title')}>
      <QueryView query={useHealthConnection()}>
        {(connection) =>
          connection.grantedTypes.length > 0 ? (
            <ConnectionDetails connection={connection} />
          ) : (
            <ConnectPrompt connection={connection} />
          )
        }
      </QueryView>
    </Screen>
  );
}

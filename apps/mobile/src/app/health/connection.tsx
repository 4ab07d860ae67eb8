import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionDetails } from '../../components/health/metrics/ConnectionDetails';
import { ConnectPrompt } from '../../components/health/metrics/ConnectPrompt';
import { ExportSettings } from '../../components/health/metrics/ExportSettings';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useHealthConnection } from '../../stores/health/metrics/connectionStore';

export default function HealthConnectionRoute(): ReactElement {
  const { t } = useTranslation('health');
  const query = useHealthConnection();
  const provider = query.data?.provider;
  return (
    <Screen title={t(provider ? `providers.${provider}` : 'connection.title')}>
      <QueryView query={query}>
        {(connection) =>
          connection.grantedTypes.length > 0 ? (
            <ConnectionDetails connection={connection} />
          ) : (
            <>
              <ConnectPrompt connection={connection} />
              {provider && connection.availability === 'available' && (
                <ExportSettings provider={provider} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

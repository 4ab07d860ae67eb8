import { EXPORT_KINDS, type ExportKind } from '@tarelka/core/health/metrics/healthExports';
import type { HealthProvider } from '@tarelka/core/health/metrics/HealthSource';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { openHealthSettings } from '../../../stores/health/metrics/connectionStore';
import {
  runHealthExport,
  setExportEnabled,
  useExportState,
} from '../../../stores/health/metrics/exportStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';

const KIND_ICONS = {
  meal: 'restaurant-outline',
  water: 'water-outline',
  weight: 'scale-outline',
  workout: 'barbell-outline',
} as const;

export function ExportSettings({ provider }: { provider: HealthProvider }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const state = useExportState().data;
  const [isRefused, setIsRefused] = useState(false);
  const toggle = useAction(async (kind: ExportKind) =>
    setIsRefused(!(await setExportEnabled(kind, !state?.startDates[kind]))),
  );
  const store = t(`providers.${provider}`);
  return (
    <Section title={t('export.title', { store })}>
      <ListGroup testID="health-export">
        {EXPORT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`export.kinds.${kind}`)}
            isOn={state?.startDates[kind] !== undefined}
            onChange={() => toggle.run(kind)}
          />
        ))}
      </ListGroup>
      {(isRefused || state?.failure === 'denied') && (
        <Notice tone="warning" message={t('export.denied', { store })}>
          <Button
            variant="secondary"
            label={t('connection.openSettings')}
            onPress={openHealthSettings}
          />
        </Notice>
      )}
      {state?.failure === 'failed' && (
        <Notice tone="warning" message={t('export.failed', { store })}>
          <Button variant="secondary" label={t('common:actions.retry')} onPress={runHealthExport} />
        </Notice>
      )}
      <AppText variant="small" color="secondary">
        {t('export.note')}
      </AppText>
    </Section>
  );
}

import {
  MAX_REPORT_NOTE_LENGTH,
  reportProductEndpoint,
} from '@tarelka/core/food/products/sharingEndpoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { getSession } from '../../../stores/platform/sessions/sessionStore';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

/** A link that expands in place, because it also appears inside a sheet. */
export function ProductReportForm({ barcode }: { barcode: string }): ReactElement {
  const { t } = useTranslation('products');
  const [state, setState] = useState<'collapsed' | 'expanded' | 'sent'>('collapsed');
  const [note, setNote] = useState('');
  const sendReport = useAction(async () => {
    await getSession().api.callEndpoint(reportProductEndpoint, {
      params: { code: barcode },
      body: { note },
    });
    setState('sent');
  });
  if (state === 'sent') return <Notice tone="success" message={t('report.sent')} />;
  if (state === 'collapsed')
    return (
      <Button
        variant="text"
        icon="flag-outline"
        label={t('report.open')}
        onPress={() => setState('expanded')}
      />
    );
  return (
    <Column gap="sm">
      <TextField
        label={t('report.note')}
        autoFocus
        enterKeyHint="send"
        maxLength={MAX_REPORT_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={() => sendReport.run()}
      />
      <Button
        variant="secondary"
        label={t('report.send')}
        isBusy={sendReport.isPending}
        onPress={sendReport.run}
      />
    </Column>
  );
}

import {
  MAX_NOTE_LENGTH,
  REPORT_REASONS,
  type ReportInput,
  type ReportTarget,
} from '@tarelka/core/community/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../hooks/community/feed/useDraft';
import { useAction } from '../../../hooks/platform/common/useAction';
import { submitReport } from '../../../stores/community/feed/memberStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

export function ReportSheet({
  target,
  onClose,
}: {
  target: ReportTarget;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('community');
  const { draft, updateDraft, clearDraft } = useDraft<Partial<ReportInput>>(
    `report:${target.targetId}`,
    {},
  );
  const { reason, note = '' } = draft;
  const submission = useAction(async (input: ReportInput) => {
    await submitReport(target, input);
    clearDraft();
    onClose();
    showToast({ message: t('report.sent') });
  });
  return (
    <Sheet title={t(`report.titles.${target.targetType}`)} onClose={onClose}>
      <AppText color="secondary">{t('report.question')}</AppText>
      <ChipGroup
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={(value) => updateDraft({ reason: value })}
      />
      <TextField
        label={t('report.note')}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(text) => updateDraft({ note: text })}
      />
      <Button
        label={t('report.send')}
        isDisabled={!reason}
        isBusy={submission.isPending}
        onPress={() => reason && submission.run({ reason, note })}
      />
    </Sheet>
  );
}

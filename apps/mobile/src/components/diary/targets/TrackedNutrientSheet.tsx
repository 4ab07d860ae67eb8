import {
  getDefaultLimitKind,
  LIMIT_KINDS,
  TRACKED_AMOUNT_RANGE,
  trackedNutrientSchema,
  type TrackableNutrient,
  type TrackedNutrient,
} from '@tarelka/core/diary/targets/trackedNutrients';
import { NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createOptionalNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { saveTrackedNutrient } from '../../../stores/diary/targets/trackedNutrientStore';
import { deleteRecordsWithUndo } from '../../../stores/platform/sync/recordActions';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';

const formSchema = trackedNutrientSchema.extend({
  amount: createOptionalNumberFieldSchema(TRACKED_AMOUNT_RANGE),
});

interface TrackedNutrientSheetProps {
  nutrient: TrackableNutrient;
  /** Undefined for a nutrient that is not tracked yet. */
  record: (TrackedNutrient & { id: string }) | undefined;
  defaultLimit: number;
  /** True when fewer than the maximum of other nutrients are pinned. */
  canPin: boolean;
  onClose: () => void;
}

export function TrackedNutrientSheet({
  nutrient,
  record,
  defaultLimit,
  canPin,
  onClose,
}: TrackedNutrientSheetProps): ReactElement {
  const { t } = useTranslation(['targets', 'common']);
  const { formatInputNumber } = useFormatters();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      nutrient,
      kind: record?.kind ?? getDefaultLimitKind(nutrient),
      amount: formatInputNumber(record?.amount),
      isPinned: record?.isPinned ?? canPin,
    },
    resolver: createFormResolver(formSchema),
  });
  const kindField = useController({ control, name: 'kind' }).field;
  const pinField = useController({ control, name: 'isPinned' }).field;
  const closeAfter = useAction(async (write: () => Promise<void>) => {
    await write();
    onClose();
  });
  const submit = handleSubmit((values) =>
    closeAfter.run(() => saveTrackedNutrient(values, record)),
  );
  const { group, unit } = NUTRIENTS[nutrient];
  return (
    <Sheet title={t(`common:nutrients.${nutrient}`)} onClose={onClose}>
      <SegmentedControl
        label={t('nutrients.kind.label')}
        options={LIMIT_KINDS.map((value) => ({ value, label: t(`nutrients.kind.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormField
        control={control}
        name="amount"
        label={t('nutrients.amount')}
        inputMode="decimal"
        placeholder={formatInputNumber(defaultLimit)}
        hint={t(group === 'main' ? 'nutrients.targetHint' : 'nutrients.referenceHint')}
        suffix={t(`common:units.${unit}`)}
        onSubmitEditing={() => void submit()}
      />
      {canPin ? (
        <ListGroup>
          <SwitchRow
            title={t('nutrients.pin')}
            isOn={pinField.value}
            onChange={pinField.onChange}
          />
        </ListGroup>
      ) : (
        <Notice message={t('nutrients.pinLimit')} />
      )}
      <Button
        label={t(record ? 'common:actions.save' : 'nutrients.track')}
        isBusy={closeAfter.isPending}
        onPress={submit}
      />
      {record && (
        <Button
          variant="destructive"
          label={t('nutrients.stop')}
          onPress={() =>
            closeAfter.run(() =>
              deleteRecordsWithUndo('trackedNutrients', [record.id], t('nutrients.stopped')),
            )
          }
        />
      )}
    </Sheet>
  );
}

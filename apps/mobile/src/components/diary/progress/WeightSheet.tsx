import { convertWeightFromKg } from '@tarelka/core/account/profile/bodyUnits';
import type { UnitSystem } from '@tarelka/core/account/profile/profile';
import type { LoggedWeight, WeightReading } from '@tarelka/core/diary/progress/weights';
import { localDateSchema } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createWeightSchema } from '../../../hooks/account/profile/profileFormSchema';
import { useWeightConfirmation } from '../../../hooks/diary/progress/useWeightConfirmation';
import { useWeightUnit } from '../../../hooks/diary/progress/useWeightUnit';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { logWeight, useWeights } from '../../../stores/diary/progress/weightStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { deleteRecordsWithUndo } from '../../../stores/platform/sync/recordActions';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

interface WeightSheetProps {
  /** The weight to edit; without it the sheet logs a new one. */
  weight?: LoggedWeight;
  onClose: () => void;
}

function WeightForm({
  weight,
  unitSystem,
  onClose,
}: WeightSheetProps & { unitSystem: UnitSystem }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { formatInputNumber } = useFormatters();
  const { symbol, formatWeight } = useWeightUnit();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      weightKg: formatInputNumber(weight && convertWeightFromKg(weight.weightKg, unitSystem)),
      date: weight?.date ?? today,
    },
    resolver: createFormResolver(
      z.object({
        weightKg: createWeightSchema(unitSystem),
        date: localDateSchema.refine((date) => date <= today),
      }),
    ),
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const storedWeight = useWeights(dateField.value, dateField.value).data?.find(
    ({ date }) => date !== weight?.date,
  );
  const closeAfter = useAction(async (write: () => Promise<void>) => {
    await write();
    onClose();
  });
  const confirmWeight = useWeightConfirmation();
  const saveReading = useAction(async (reading: WeightReading) => {
    if (await confirmWeight(reading, weight?.date))
      closeAfter.run(() => logWeight(reading, weight?.date));
  });
  const submit = handleSubmit((reading) => saveReading.run(reading));
  const recordId = weight?.recordId;

  return (
    <Sheet title={t(weight ? 'weight.edit' : 'weight.log')} onClose={onClose}>
      <FormField
        control={control}
        name="weightKg"
        label={t('weight.title')}
        inputMode="decimal"
        autoFocus
        suffix={symbol}
        hint={storedWeight && t('weight.replaces', { weight: formatWeight(storedWeight.weightKg) })}
        onSubmitEditing={() => void submit()}
      />
      <DateTimeField
        mode="date"
        label={t('weight.date')}
        value={dateField.value}
        onChange={dateField.onChange}
      />
      {dateState.error && <Notice tone="error" message={t('weight.futureDate')} />}
      {recordId === null && <Notice message={t('weight.healthNote')} />}
      <Button label={t('common:actions.save')} isBusy={closeAfter.isPending} onPress={submit} />
      {recordId ? (
        <Button
          variant="destructive"
          label={t('common:actions.delete')}
          onPress={() =>
            closeAfter.run(() => deleteRecordsWithUndo('weights', [recordId], t('weight.deleted')))
          }
        />
      ) : null}
    </Sheet>
  );
}

/** Waits for the profile, so that a typed number is never read in the wrong unit. */
export function WeightSheet(props: WeightSheetProps): ReactElement | null {
  const unitSystem = useProfile().data?.unitSystem;
  return unitSystem ? <WeightForm key={unitSystem} unitSystem={unitSystem} {...props} /> : null;
}

import { WATER_RANGE_ML } from '@tarelka/core/diary/entries/water';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { logWater, useWaterDay } from '../../../stores/diary/entries/waterStore';
import { deleteRecordsWithUndo } from '../../../stores/platform/sync/recordActions';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

/** In milliliters and fluid ounces. */
const PRESET_VOLUMES = { metric: [150, 250, 330, 500], imperial: [8, 12, 16, 20] };

export function WaterSheet({
  date,
  onClose,
}: {
  date: LocalDate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { formatTime } = useFormatters();
  const { symbol, mlPerUnit, formatVolume } = useVolumeUnit();
  const presetsMl = PRESET_VOLUMES[useUnitSystem()].map((volume) => Math.round(volume * mlPerUnit));
  const logs = useWaterDay(date).data?.logs ?? [];
  const volumeRule = { min: WATER_RANGE_ML.min, max: Math.floor(WATER_RANGE_ML.max / mlPerUnit) };
  const { control, handleSubmit } = useForm({
    defaultValues: { volume: '' },
    resolver: createFormResolver(z.object({ volume: createNumberFieldSchema(volumeRule) })),
  });
  const addWater = useAction(async (ml: number) => {
    await logWater(date, ml);
    onClose();
  });
  const submitVolume = handleSubmit(({ volume }) => addWater.run(Math.round(volume * mlPerUnit)));

  async function deleteLog(id: string): Promise<void> {
    await deleteRecordsWithUndo('waterLogs', [id], t('water.removed'));
    onClose();
  }

  return (
    <Sheet title={t('common:nutrients.water')} onClose={onClose}>
      <Row isWrapping>
        {presetsMl.map((ml) => (
          <Chip key={ml} label={formatVolume(ml)} onPress={() => addWater.run(ml)} />
        ))}
      </Row>
      <FormField
        control={control}
        name="volume"
        label={t('water.otherAmount')}
        inputMode="decimal"
        suffix={symbol}
        onSubmitEditing={() => void submitVolume()}
        trailing={<Button variant="text" label={t('common:actions.add')} onPress={submitVolume} />}
      />
      {logs.length > 0 && (
        <ListGroup>
          {logs.map(({ id, ml, createdAt }) => (
            <ListRow
              key={id}
              title={formatVolume(ml)}
              value={formatTime(createdAt)}
              trailing={
                <IconButton
                  icon="close"
                  color="tertiary"
                  label={t('removeItem', { name: formatVolume(ml) })}
                  onPress={() => deleteLog(id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

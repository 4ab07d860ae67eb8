import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The fields `startDate` and `endDate`, by default the week from today. */
export function DateRangeFields(): ReactElement {
  const { t } = useTranslation();
  const today = getLocalDate(Date.now());
  return (
    <div className="columns">
      <label>
        {t('fields.startDate')}
        <input required name="startDate" type="date" defaultValue={today} />
      </label>
      <label>
        {t('fields.endDate')}
        <input required name="endDate" type="date" min={today} defaultValue={addDays(today, 6)} />
      </label>
    </div>
  );
}

import {
  DINNER_MINUTES_RANGE,
  PEOPLE_RANGE,
  type HouseholdSettings,
} from '@tarelka/core/cooking/household/settings';
import { MEALS, type Meal } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateHouseholdSettings } from '../../../stores/cooking/household/householdActions';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { ListGroup, SwitchRow } from '../../ui/List';
import { AutosaveStepper } from '../planning/AutosaveStepper';

const MINUTES_STEP = 5;

export function PeopleCard({ settings }: { settings: HouseholdSettings }): ReactElement {
  const { t } = useTranslation('household');
  return (
    <Card>
      <AutosaveStepper
        label={t('people')}
        value={settings.people}
        {...PEOPLE_RANGE}
        onChange={(people) => updateHouseholdSettings({ people })}
      />
      <AppText variant="small" color="secondary">
        {t('peopleHint')}
      </AppText>
    </Card>
  );
}

export function CookingSettings({ settings }: { settings: HouseholdSettings }): ReactElement {
  const { t } = useTranslation(['household', 'common']);

  async function toggleMeal(toggledMeal: Meal): Promise<void> {
    const meals = MEALS.filter((meal) => settings.meals.includes(meal) !== (meal === toggledMeal));
    if (meals.length > 0) await updateHouseholdSettings({ meals });
    else showToast({ message: t('lastMeal') });
  }

  return (
    <Section title={t('cooking')}>
      <Card>
        <AutosaveStepper
          label={t('minutes')}
          value={settings.maxMinutes}
          {...DINNER_MINUTES_RANGE}
          step={MINUTES_STEP}
          onChange={(maxMinutes) => updateHouseholdSettings({ maxMinutes })}
        />
        <AppText variant="label">{t('meals')}</AppText>
        <Row isWrapping>
          {MEALS.map((meal) => (
            <Chip
              key={meal}
              label={t(`common:meals.${meal}`)}
              isSelected={settings.meals.includes(meal)}
              onPress={() => toggleMeal(meal)}
            />
          ))}
        </Row>
      </Card>
      {settings.meals.includes('lunch') && settings.meals.includes('dinner') && (
        <ListGroup>
          <SwitchRow
            title={t('leftovers')}
            subtitle={t('leftoversHint')}
            isOn={settings.hasLeftovers}
            onChange={(hasLeftovers) => updateHouseholdSettings({ hasLeftovers })}
          />
        </ListGroup>
      )}
    </Section>
  );
}

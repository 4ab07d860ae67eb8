import {
  countUnnamedEaters,
  type Appetite,
  type Eater,
  type EaterRoster,
} from '@tarelka/core/cooking/household/eaters';
import { PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import { getYear } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFactorFormatter } from '../../../hooks/cooking/household/useFactorFormatter';
import { updateHouseholdSettings } from '../../../stores/cooking/household/householdActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { AutosaveStepper } from '../planning/AutosaveStepper';

/** The head count and the people who are named in it. */
export function EaterSection(roster: EaterRoster): ReactElement {
  const { t } = useTranslation('household');
  const formatFactor = useFactorFormatter();
  const year = getYear(useToday());
  const { eaters } = roster;
  const unnamedCount = countUnnamedEaters(roster);

  function describeAppetite(appetite: Appetite): string {
    if (appetite.kind === 'child') return t('eater.age', { count: year - appetite.birthYear });
    return appetite.kind === 'size'
      ? t(`eater.sizes.${appetite.size}`)
      : t('eater.factor', { factor: formatFactor(appetite) });
  }

  function describeEater({ appetite, terms }: Eater): string {
    const list = terms.avoid
      .map((term) => ('preset' in term ? t(`presets.${term.preset}`) : term.text))
      .join(', ');
    return [
      describeAppetite(appetite),
      list && t('eater.restrictions', { list: list.toLowerCase() }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <Card>
        <AutosaveStepper
          label={t('people')}
          value={eaters.length + unnamedCount}
          min={Math.max(PEOPLE_RANGE.min, eaters.length)}
          max={PEOPLE_RANGE.max}
          onChange={(people) => updateHouseholdSettings({ people })}
        />
        {unnamedCount > 0 && (
          <AppText variant="small" color="secondary">
            {t('peopleHint')}
          </AppText>
        )}
      </Card>
      <ListGroup>
        {eaters.map((eater) => (
          <ListRow
            key={eater.id}
            testID="eater"
            leading={<Avatar name={eater.name} />}
            title={eater.isSelf ? t('eater.ownName', { name: eater.name }) : eater.name}
            subtitle={describeEater(eater)}
            onPress={() => router.push(`/eater?id=${eater.id}`)}
          />
        ))}
        {eaters.length < PEOPLE_RANGE.max && !eaters.some(({ isSelf }) => isSelf) && (
          <ListRow
            icon="person-outline"
            title={t('eater.addSelf')}
            onPress={() => router.push('/eater?self=1')}
          />
        )}
        {eaters.length < PEOPLE_RANGE.max && (
          <ListRow
            icon="person-add-outline"
            title={t('eater.add')}
            onPress={() => router.push('/eater')}
          />
        )}
      </ListGroup>
    </>
  );
}

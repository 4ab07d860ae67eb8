import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EaterScreen } from '../components/cooking/household/EaterScreen';
import { QueryScreen } from '../components/ui/QueryView';
import { useFirstResult } from '../hooks/platform/common/useFirstResult';
import { useAccount } from '../stores/account/auth/accountStore';
import { useWeekPlan } from '../stores/cooking/planning/planStore';
import { useToday } from '../stores/platform/common/clockStore';

/** `?id` edits an eater and `?self` adds the user; otherwise it adds another person. */
export default function EaterRoute(): ReactElement {
  const { t } = useTranslation('household');
  const { id, self } = useLocalSearchParams<{ id?: string; self?: string }>();
  const query = useFirstResult(useWeekPlan(getWeekStart(useToday())));
  const { data: account } = useAccount();
  const storedEater = query.data?.eaters.find((eater) => eater.id === id) ?? null;
  const plan = account === undefined ? undefined : query.data;
  return (
    <QueryScreen
      title={t('title')}
      query={{ ...query, data: plan && id && !storedEater ? null : plan }}
    >
      {(data) => (
        <EaterScreen
          plan={data}
          storedEater={storedEater}
          ownName={self ? (account?.name ?? '') : undefined}
        />
      )}
    </QueryScreen>
  );
}

import { ApiError } from '@tarelka/core/platform/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../../i18n/translateError';
import { isNotFound } from '../../../../stores/platform/api/serverQueries';
import type { QueryResult } from '../../../../stores/platform/sync/defineLocalQuery';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryScreen } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';

interface ContentScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Replaces the general explanation of `not_found`. */
  unavailableMessage?: string;
  children: (data: Data) => ReactNode;
}

/** A `QueryScreen` for content that its author or a moderator can take away. */
export function ContentScreen<Data>({
  unavailableMessage,
  ...screenProps
}: ContentScreenProps<Data>): ReactNode {
  const { t } = useTranslation('community');
  const { error } = screenProps.query;
  if (!(error instanceof ApiError && error.status === 404))
    return <QueryScreen<Data> skeletonHeights={[220, 64]} {...screenProps} />;
  return (
    <Screen title={screenProps.title}>
      <EmptyState
        icon="eye-off-outline"
        title={t('unavailable.title')}
        message={
          isNotFound(error)
            ? (unavailableMessage ?? t('unavailable.message'))
            : translateError(error)
        }
      />
    </Screen>
  );
}

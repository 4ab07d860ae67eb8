import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotFound } from '../../../../stores/platform/api/serverQueries';
import type { QueryResult } from '../../../../stores/platform/sync/defineLocalQuery';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryScreen } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';

interface ContentScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Replaces the general explanation of a 404. */
  unavailableMessage?: string;
  children: (data: Data) => ReactNode;
}

/** A `QueryScreen` for content that its author or a moderator can take away. */
export function ContentScreen<Data>({
  unavailableMessage,
  ...screenProps
}: ContentScreenProps<Data>): ReactNode {
  const { t } = useTranslation('community');
  if (!isNotFound(screenProps.query.error))
    return <QueryScreen<Data> skeletonHeights={[220, 64]} {...screenProps} />;
  return (
    <Screen title={screenProps.title}>
      <EmptyState
        icon="eye-off-outline"
        title={t('unavailable.title')}
        message={unavailableMessage ?? t('unavailable.message')}
      />
    </Screen>
  );
}

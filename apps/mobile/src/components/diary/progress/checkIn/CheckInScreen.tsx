import type { CheckIn } from '@tarelka/core/diary/progress/checkIn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckIn } from '../../../../hooks/diary/progress/useCheckIn';
import { navigateBack } from '../../../../hooks/platform/common/navigation';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { acceptProposal, declineProposal } from '../../../../stores/diary/progress/checkInStore';
import { SourcesLink } from '../../../account/legal/SourcesLink';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { EvidenceSection } from './EvidenceSection';
import { ExpenditureCard } from './ExpenditureCard';
import { ProposalSection } from './ProposalSection';

function CheckInActions({ proposal }: Pick<CheckIn, 'proposal'>): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const exitAfter = useAction(async (write: () => Promise<void>) => {
    await write();
    navigateBack();
  });
  if (!proposal)
    return (
      <Button label={t('common:actions.done')} onPress={() => exitAfter.run(declineProposal)} />
    );
  return (
    <Column gap="xs">
      <Button
        label={t('checkIn.accept')}
        isBusy={exitAfter.isPending}
        onPress={() => exitAfter.run(() => acceptProposal(proposal))}
      />
      <Button
        variant="text"
        label={t('checkIn.keep')}
        onPress={() => exitAfter.run(declineProposal)}
      />
    </Column>
  );
}

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { formatDate } = useFormatters();
  const query = useCheckIn();
  return (
    <Screen
      title={t('checkIn.title')}
      footer={query.data?.isDue && <CheckInActions proposal={query.data.proposal} />}
    >
      <QueryView query={query} skeletonHeights={[220, 320]}>
        {(checkIn) => (
          <>
            {checkIn.nextDate && (
              <Notice message={t('checkIn.next', { date: formatDate(checkIn.nextDate, 'LL') })} />
            )}
            {checkIn.estimate && (
              <ExpenditureCard estimate={checkIn.estimate} evidence={checkIn.evidence} />
            )}
            {checkIn.isDue && <ProposalSection checkIn={checkIn} />}
            {!checkIn.estimate && <EvidenceSection evidence={checkIn.evidence} />}
            <AppText variant="caption" color="tertiary" align="center">
              {t('common:disclaimer')}
            </AppText>
            <SourcesLink />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

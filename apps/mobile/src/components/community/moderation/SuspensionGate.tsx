import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { Notice } from '../../ui/Notice';

/** Renders the suspension notice in place of `children` for a suspended user. */
export function SuspensionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('community');
  const isSuspended = useIsSuspended();
  return isSuspended ? <Notice tone="warning" message={t('errors.account_suspended')} /> : children;
}

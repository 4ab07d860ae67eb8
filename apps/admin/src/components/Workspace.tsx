import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengesPage } from './events/ChallengesPage';
import { ContestsPage } from './events/ContestsPage';
import { AuditPage } from './moderation/AuditPage';
import { RemovalsPage } from './moderation/RemovalsPage';
import { ReportsPage } from './moderation/ReportsPage';
import { SuspendedPage } from './moderation/SuspendedPage';
import { ProductDataNotice } from './products/ProductDataNotice';
import { ProductsPage } from './products/ProductsPage';

const PAGES = {
  reports: ReportsPage,
  products: ProductsPage,
  contests: ContestsPage,
  challenges: ChallengesPage,
  removals: RemovalsPage,
  suspended: SuspendedPage,
  audit: AuditPage,
};
const PAGE_NAMES = Object.keys(PAGES) as (keyof typeof PAGES)[];

function subscribeToHash(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function Workspace(): ReactElement {
  const { t } = useTranslation();
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const pageName = PAGE_NAMES.find((name) => hash === `#${name}`) ?? 'reports';
  const Page = PAGES[pageName];
  return (
    <>
      <nav>
        {PAGE_NAMES.map((name) => (
          <a key={name} href={`#${name}`} aria-current={name === pageName && 'page'}>
            {t(`pages.${name}`)}
          </a>
        ))}
      </nav>
      <ProductDataNotice />
      <Page />
    </>
  );
}

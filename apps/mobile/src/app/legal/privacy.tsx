import type { ReactElement } from 'react';
import { LegalScreen } from '../../components/account/legal/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen name="privacy" />;
}

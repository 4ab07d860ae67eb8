import type { ReactElement } from 'react';
import { LegalScreen } from '../../components/legal/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen name="privacy" />;
}

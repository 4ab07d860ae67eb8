import type { ReactElement } from 'react';
import { LegalScreen } from '../../components/account/legal/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen name="terms" />;
}

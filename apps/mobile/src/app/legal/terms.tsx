import type { ReactElement } from 'react';
import { LegalScreen } from '../../components/legal/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen name="terms" />;
}

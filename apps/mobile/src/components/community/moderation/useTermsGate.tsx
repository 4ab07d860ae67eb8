import { useState, type ReactNode } from 'react';
import { readAccount } from '../../../stores/account/auth/accountStore';
import { TermsSheet } from './TermsSheet';

interface TermsGate {
  /** Runs `action` now, or after the user has chosen a display name and accepted the terms. */
  runAfterTerms: (action: () => void) => Promise<void>;
  termsSheet: ReactNode;
}

export function useTermsGate(): TermsGate {
  const [request, setRequest] = useState<{ name: string; onAccept: () => void } | null>(null);
  return {
    async runAfterTerms(action) {
      const { termsAccepted, name = '' } = (await readAccount()) ?? {};
      if (termsAccepted && name) action();
      else setRequest({ name, onAccept: action });
    },
    termsSheet: request && <TermsSheet {...request} onClose={() => setRequest(null)} />,
  };
}

import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../stores/accountStore';
import { TermsSheet } from './TermsSheet';

interface TermsGate {
  /** Runs `action` now, or after the user has chosen a display name and accepted the terms. */
  runAfterTerms: (action: () => void) => void;
  termsSheet: ReactNode;
}

export function useTermsGate(): TermsGate {
  const account = useAccount().data;
  const [request, setRequest] = useState<{ action: () => void } | null>(null);
  return {
    runAfterTerms: (action) =>
      account?.termsAccepted && account.name ? action() : setRequest({ action }),
    termsSheet: request && (
      <TermsSheet
        name={account?.name ?? ''}
        onAccept={request.action}
        onClose={() => setRequest(null)}
      />
    ),
  };
}

import { useState, type ReactElement } from 'react';
import { useRememberedLink } from '../../../hooks/platform/common/usePendingLink';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ isSessionExpired }: { isSessionExpired: boolean }): ReactElement {
  const [email, setEmail] = useState(useSessionStore((state) => state.expiredEmail) ?? '');
  const [step, setStep] = useState<'email' | 'code' | 'earlierCode'>('email');
  useRememberedLink();
  return step !== 'email' ? (
    <CodeStep
      email={email.trim()}
      isRateLimited={step === 'earlierCode'}
      onBack={() => setStep('email')}
    />
  ) : (
    <EmailStep
      email={email}
      isSessionExpired={isSessionExpired}
      onChangeEmail={setEmail}
      onCodeSent={() => setStep('code')}
      onRateLimited={() => setStep('earlierCode')}
    />
  );
}

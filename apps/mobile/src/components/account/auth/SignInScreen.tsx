import { useState, type ReactElement } from 'react';
import { useRememberedLink } from '../../../hooks/platform/common/usePendingLink';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ isSessionExpired }: { isSessionExpired: boolean }): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useRememberedLink();
  return isCodeSent ? (
    <CodeStep email={email.trim()} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep
      email={email}
      isSessionExpired={isSessionExpired}
      onChangeEmail={setEmail}
      onCodeSent={() => setIsCodeSent(true)}
    />
  );
}

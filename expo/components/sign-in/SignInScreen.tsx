import { type ReactNode, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  }
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
}

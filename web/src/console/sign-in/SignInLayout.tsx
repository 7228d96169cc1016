import type { ReactNode } from 'react';
import { LanguageSwitch } from '../../components';
import './sign-in.css';

export function SignInLayout({ children }: { children: ReactNode }) {
  return (
    <main className="sign-in-layout">
      <div className="sign-in-content">{children}</div>
      <LanguageSwitch />
    </main>
  );
}

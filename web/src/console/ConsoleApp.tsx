import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactNode } from 'react';
import { BrowserRouter } from 'react-router';
import { createQueryClient } from '../api/query-client';
import { useSessionToken } from '../api/session-token';
import { POLL_INTERVAL_MS } from './api-hooks';
import { ReviewerGate } from './sign-in/ReviewerGate';
import { SignInPage, type SignInProps } from './sign-in/SignInPage';

export function ConsoleApp({ SignIn }: { SignIn: ComponentType<SignInProps> }) {
  const token = useSessionToken();
  return (
    <BrowserRouter basename="/admin">
      <SessionCache key={token}>
        {token ? <ReviewerGate /> : <SignInPage SignIn={SignIn} />}
      </SessionCache>
    </BrowserRouter>
  );
}

/** Each session has its own cache, so that no document outlives a sign-out. */
function SessionCache({ children }: { children: ReactNode }) {
  const [queryClient] = useState(() => createQueryClient(POLL_INTERVAL_MS));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

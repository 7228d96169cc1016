import { Button, ErrorText, type SignInProps } from '@ekraah/web/console';
import { useMutation } from '@tanstack/react-query';
import { callEndpoint } from '../src/api/client';
import { DEV_REVIEWER_EMAIL, devEndpoints } from '../src/api/endpoints';

const REVIEWER_CLAIMS = { sub: 'test-reviewer', email: DEV_REVIEWER_EMAIL, name: 'Farah Sheikh' };
const VISITOR_CLAIMS = { sub: 'test-visitor', email: 'visitor@example.com', name: 'Omkar Kale' };

/** Stands in for Google's button, with ID tokens from the dev issuer. */
export function TestSignIn({ onIdToken }: SignInProps) {
  const { mutate: signIn, error } = useMutation({
    mutationFn: (body: typeof REVIEWER_CLAIMS) =>
      callEndpoint(location.origin, devEndpoints.issueIdToken, { body }),
    onSuccess: ({ idToken }) => onIdToken(idToken),
  });
  return (
    <>
      <Button variant="primary" onClick={() => signIn(REVIEWER_CLAIMS)}>
        Test login: reviewer
      </Button>
      <Button onClick={() => signIn(VISITOR_CLAIMS)}>Test login: not a reviewer</Button>
      <ErrorText error={error} />
    </>
  );
}

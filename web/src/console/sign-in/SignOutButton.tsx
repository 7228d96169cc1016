import { authEndpoints } from '@ekraah/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { setSessionToken } from '../../api/session-token';
import { Button, type ButtonProps } from '../../components';

export function SignOutButton(props: ButtonProps) {
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => callApi(authEndpoints.signOut, {}),
    // The browser forgets the session even if the server cannot be reached.
    onSettled: () => setSessionToken(null),
  });
  return <Button {...props} isBusy={isPending} onClick={() => signOut()} />;
}

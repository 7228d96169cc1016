import { userEndpoints } from '@ekraah/core/api/users';
import { lockClosedOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { ErrorState, Logo, StateMessage } from '../../components';
import { useApiQuery } from '../api-hooks';
import { ConsoleLayout } from '../layout/ConsoleLayout';
import { SignInLayout } from './SignInLayout';
import { SignOutButton } from './SignOutButton';

/** Shows the console to a reviewer, and tells any other user that they are not one. */
export function ReviewerGate() {
  const { t } = useTranslation('console');
  const { data: user, error, refetch } = useApiQuery(userEndpoints.getMe, {});
  if (user?.isReviewer) return <ConsoleLayout reviewer={user} />;
  if (!user) {
    return (
      <SignInLayout>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Logo size={64} />}
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      <StateMessage
        icon={lockClosedOutline}
        tone="warning"
        title={t('signIn.notReviewer.title')}
        message={t('signIn.notReviewer.message', { account: user.email ?? user.name })}
      >
        <SignOutButton variant="primary">{t('signIn.notReviewer.action')}</SignOutButton>
      </StateMessage>
    </SignInLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { RULE_VALUES } from '../rule-values';
import { useSupportContact } from '../use-support-contact';

export function AccountWarnings() {
  const { t } = useTranslation('profile');
  const { suspendedAt, strikes } = useCurrentUser();
  const supportContact = useSupportContact();

  return (
    <>
      {suspendedAt !== null && (
        <Banner
          tone="danger"
          title={t('suspended.title')}
          message={t('suspended.message')}
          action={supportContact?.action}
        />
      )}
      {strikes > 0 && (
        <Banner
          tone="warning"
          title={t('strikeCount', { count: strikes })}
          message={t('help.topics.strikes.answer', RULE_VALUES)}
        />
      )}
    </>
  );
}

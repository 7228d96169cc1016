import { REFUND_SHARES } from '@ekraah/core/bookings';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Pill, Screen, SectionHeader } from '../../../design-system';
import { RULE_VALUES } from '../rule-values';
import { useSupportContact } from '../use-support-contact';
import { FareExample } from './FareExample';
import { HelpTopic } from './HelpTopic';

const REFUND_REASONS = [
  'early_cancellation',
  'late_cancellation',
  'no_show',
  'ride_cancelled',
] as const;
const TOPICS = [
  'price',
  'payment',
  'requests',
  'dispute',
  'payouts',
  'strikes',
  'safety',
  'privacy',
] as const;

export function HelpScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'help' });
  const supportContact = useSupportContact();
  return (
    <Screen title={t('title')}>
      <SectionHeader title={t('fare.title')} />
      <FareExample />

      <SectionHeader title={t('refunds.title')} />
      <ListGroup>
        {REFUND_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`refunds.${reason}.title`)}
            subtitle={t(`refunds.${reason}.condition`, RULE_VALUES)}
            trailing={
              <Pill
                tone={REFUND_SHARES[reason] === 1 ? 'success' : 'warning'}
                label={t('refunds.share', { percent: REFUND_SHARES[reason] * 100 })}
              />
            }
          />
        ))}
      </ListGroup>

      <SectionHeader title={t('questions')} />
      <ListGroup>
        {TOPICS.map((topic) => (
          <HelpTopic
            key={topic}
            question={t(`topics.${topic}.question`)}
            answer={t(`topics.${topic}.answer`, RULE_VALUES)}
          />
        ))}
      </ListGroup>

      {supportContact && (
        <>
          <SectionHeader title={t('contact')} />
          <ListGroup>
            <ListRow
              icon="mail-outline"
              title={supportContact.action.label}
              subtitle={supportContact.email}
              onPress={supportContact.action.onPress}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

import type { SosIncident } from '@ekraah/core/api/safety';
import { useTranslation } from 'react-i18next';
import { Card, PersonRow } from '../components';

/** The people to call, in order: the sender, their emergency contact, then the rest of the car. */
export function IncidentPeople({ incident }: { incident: SosIncident }) {
  const { t } = useTranslation('console');
  const { sender, driver, riders, contactSms } = incident;
  const occupants = [
    { ...driver, role: t('ride.driver') },
    ...riders.map((rider) => ({
      ...rider,
      role: t(`ride.bookingStatuses.${rider.bookingStatus}`),
    })),
  ];
  const senderRole = occupants.findLast(({ id }) => id === sender.id)?.role;
  return (
    <Card title={t('ride.people')}>
      <PersonRow
        person={sender}
        caption={[t('incidents.sender'), senderRole].filter(Boolean).join(' · ')}
      />
      {sender.emergencyName && (
        <PersonRow
          person={{ name: sender.emergencyName, phone: sender.emergencyPhone }}
          caption={t(`incidents.contact.${contactSms?.status ?? 'failed'}`)}
        />
      )}
      {occupants
        .filter(({ id }) => id !== sender.id)
        .map((occupant, index) => (
          <PersonRow key={index} person={occupant} caption={occupant.role} />
        ))}
      <p className="caption">{t('incidents.othersNotTold')}</p>
    </Card>
  );
}

import { useState } from 'react';
import { SAMPLE_PLACES } from '../../sample-data/places';
import { readPhoneLocation, writePhoneLocation, type PhoneLocation } from '../phone-storage';
import { Section } from './Section';

export interface PhonesSectionProps {
  phoneIds: string[];
  onSecondPhoneChange: (hasSecondPhone: boolean) => void;
}

export function PhonesSection({ phoneIds, onSecondPhoneChange }: PhonesSectionProps) {
  return (
    <Section title="Phones">
      <label className="panel-field">
        Second phone, for another user
        <input
          type="checkbox"
          role="switch"
          checked={phoneIds.length > 1}
          onChange={({ target }) => onSecondPhoneChange(target.checked)}
        />
      </label>
      {phoneIds.map((phoneId) => (
        <LocationSelect key={phoneId} phoneId={phoneId} />
      ))}
    </Section>
  );
}

function LocationSelect({ phoneId }: { phoneId: string }) {
  const [initialLocation] = useState(() => readPhoneLocation(phoneId));
  return (
    <label className="panel-field">
      Phone {phoneId} location
      <select
        defaultValue={JSON.stringify(initialLocation)}
        onChange={({ target }) =>
          writePhoneLocation(phoneId, JSON.parse(target.value) as PhoneLocation)
        }
      >
        {Object.values(SAMPLE_PLACES).map((place) => (
          <option key={place.label} value={JSON.stringify(place)}>
            {place.label}
          </option>
        ))}
        <option value={JSON.stringify('denied')}>Permission denied</option>
      </select>
    </label>
  );
}

import { Link } from 'react-router';
import { Avatar } from '../../components';
import { formatName } from '../../i18n/format';
import { PhoneLink } from './PhoneLink';

interface PersonRowProps {
  /** An emergency contact has no `id`. */
  person: { id?: string; name: string; phone: string | null };
  caption: string;
}

export function PersonRow({ person, caption }: PersonRowProps) {
  const name = formatName(person);
  return (
    <div className="person-row row">
      <Avatar name={name} />
      <div className="row-text">
        <strong>{person.id ? <Link to={`/users/${person.id}`}>{name}</Link> : name}</strong>
        <span className="caption">{caption}</span>
      </div>
      {person.phone && <PhoneLink phone={person.phone} />}
    </div>
  );
}

import type { AuditEntry } from '@ekraah/core/api/review';
import {
  archiveOutline,
  arrowUndoOutline,
  banOutline,
  checkmark,
  close,
  eyeOutline,
  flagOutline,
  handRightOutline,
  personOutline,
  shieldCheckmarkOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { IconBadge, type IconBadgeProps } from '../../components';
import { formatDate, formatName, formatTime } from '../../i18n/format';
import { describeDocumentSide } from '../verification/document-labels';

const COLUMNS = ['action', 'user', 'reviewer', 'time'] as const;

const ACTION_BADGES: Record<AuditEntry['action'], IconBadgeProps> = {
  document_viewed: { icon: eyeOutline, tone: 'neutral' },
  document_approved: { icon: checkmark, tone: 'success' },
  document_rejected: { icon: close, tone: 'danger' },
  user_suspended: { icon: banOutline, tone: 'danger' },
  user_reinstated: { icon: personOutline, tone: 'success' },
  booking_refunded: { icon: arrowUndoOutline, tone: 'accent' },
  ride_completed: { icon: flagOutline, tone: 'accent' },
  ride_cancelled: { icon: close, tone: 'warning' },
  case_dismissed: { icon: archiveOutline, tone: 'violet' },
  sos_taken: { icon: handRightOutline, tone: 'warning' },
  sos_closed: { icon: shieldCheckmarkOutline, tone: 'success' },
};

export function AuditTable({ entries }: { entries: AuditEntry[] }) {
  const { t } = useTranslation('console');
  return (
    <table className="audit-table">
      <thead>
        <tr>
          {COLUMNS.map((column) => (
            <th key={column} className="label">
              {t(`audit.columns.${column}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {entries.map((entry) => (
          <AuditRow key={entry.id} entry={entry} />
        ))}
      </tbody>
    </table>
  );
}

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('console');
  const { action, at, documentType, sideIndex, reviewer, user } = entry;
  const document = documentType ? describeDocumentSide(t, documentType, sideIndex) : '';
  return (
    <tr>
      <td>
        <Link className="row" to={getSubjectPath(entry)}>
          <IconBadge {...ACTION_BADGES[action]} />
          <strong>{t(`audit.actions.${action}`, { document })}</strong>
        </Link>
      </td>
      <td>
        <Link to={`/users/${user.id}`}>{formatName(user)}</Link>
      </td>
      <td>{formatName(reviewer)}</td>
      <td className="caption">
        {formatDate(at)}, {formatTime(at)}
      </td>
    </tr>
  );
}

function getSubjectPath({ caseId, incidentId, documentId, user }: AuditEntry): string {
  if (caseId) return `/cases/${caseId}`;
  if (incidentId) return `/incidents/${incidentId}`;
  return documentId ? `/verification/${user.id}` : `/users/${user.id}`;
}

import {
  findDocument,
  isReadyForReview,
  type DocumentType,
  type VerificationDocument,
} from '@ekraah/core/verification';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, type IconName } from '../../../design-system';
import { formatDate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { STATUS_TONES } from '../status-tones';

const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  id: 'id-card-outline',
  selfie: 'happy-outline',
  licence: 'card-outline',
  rc: 'document-text-outline',
};

interface DocumentRowProps {
  type: DocumentType;
  vehicleId?: string;
  /** All of the user's documents. */
  documents: VerificationDocument[];
}

export function DocumentRow({ type, vehicleId, documents }: DocumentRowProps) {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const document = findDocument(documents, type, vehicleId);
  const tone = document && STATUS_TONES[document.status];

  function getSubtitle(): string {
    if (!document) return t(`documents.${type}.hint`);
    if (document.reason !== null) return document.reason;
    if (!isReadyForReview(documents)) return t('awaitingIdentity');
    return t('sentOn', { date: formatDate(document.submittedAt) });
  }

  return (
    <ListRow
      icon={DOCUMENT_ICONS[type]}
      tone={tone}
      title={t(`documents.${type}.title`)}
      subtitle={getSubtitle()}
      trailing={document && <Pill tone={tone} label={t(`statuses.${document.status}`)} />}
      onPress={() => navigation.navigate('Document', { type, vehicleId })}
    />
  );
}

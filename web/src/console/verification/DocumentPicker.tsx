import type { VerificationDocument } from '@ekraah/core/verification';
import { arrowForward } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { ShortcutButton } from '../components';
import { VerificationPill } from './VerificationPill';

interface DocumentPickerProps {
  documents: VerificationDocument[];
  selectedId: string;
  onPick: (id: string | undefined) => void;
}

export function DocumentPicker({ documents, selectedId, onPick }: DocumentPickerProps) {
  const { t } = useTranslation('console');
  const nextIndex = (documents.findIndex(({ id }) => id === selectedId) + 1) % documents.length;
  return (
    <div className="document-picker" role="group" aria-label={t('documents.title')}>
      {documents.map(({ id, type, status }) => (
        <button key={id} type="button" aria-pressed={id === selectedId} onClick={() => onPick(id)}>
          {t(`documents.types.${type}`)} <VerificationPill status={status} />
        </button>
      ))}
      <ShortcutButton
        shortcut="N"
        variant="quiet"
        icon={arrowForward}
        aria-label={t('documents.next')}
        title={t('documents.next')}
        onClick={() => onPick(documents[nextIndex]?.id)}
      />
    </div>
  );
}

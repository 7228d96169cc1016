import { MAX_REASON_LENGTH, type DocumentDecision } from '@ekraah/core/api/verification';
import type { Language } from '@ekraah/core/i18n';
import type { VerificationDocument } from '@ekraah/core/verification';
import { checkmark } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { NoteAction, ShortcutButton } from '../components';
import { useAreImagesLoaded } from './queries';

const COMMON_REASONS = {
  id: ['unreadable', 'nameMismatch', 'unmasked', 'wrongDocument'],
  selfie: ['faceHidden', 'faceMismatch'],
  licence: ['unreadable', 'nameMismatch', 'expired', 'wrongDocument'],
  rc: ['unreadable', 'vehicleMismatch', 'expired', 'wrongDocument'],
} as const;

interface DocumentActionsProps {
  document: VerificationDocument;
  /** The language of the document's owner, who reads the reason. */
  language: Language;
  isBusy: boolean;
  onDecide: (decision: DocumentDecision) => Promise<void>;
}

export function DocumentActions({ document, language, isBusy, onDecide }: DocumentActionsProps) {
  const { t } = useTranslation('console');
  const { type, revision, imageIds } = document;
  const areImagesLoaded = useAreImagesLoaded(imageIds);
  const presets = COMMON_REASONS[type].map((reason) => ({
    label: t(`rejection.reasons.${reason}.label`),
    text: t(`rejection.reasons.${reason}.text`, { lng: language }),
  }));

  function approveDocument() {
    // The panel shows the error.
    onDecide({ revision, status: 'approved' }).catch(() => undefined);
  }

  return (
    <>
      <NoteAction
        shortcut="R"
        variant="danger"
        disabled={isBusy}
        label={t('rejection.action')}
        title={t('rejection.title', { document: t(`documents.types.${type}`) })}
        message={t(`rejection.message.${language}`)}
        field={{ label: t('rejection.reason'), maxLength: MAX_REASON_LENGTH, presets }}
        onConfirm={(reason) => onDecide({ revision, status: 'rejected', reason })}
      />
      <ShortcutButton
        shortcut="A"
        variant="primary"
        icon={checkmark}
        isBusy={isBusy}
        disabled={!areImagesLoaded}
        onClick={approveDocument}
      >
        {t('verification.approve')}
      </ShortcutButton>
    </>
  );
}

import { reviewEndpoints } from '@ekraah/core/api/review';
import type { DocumentDecision } from '@ekraah/core/api/verification';
import { idCardOutline, personOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Avatar, Icon, StateMessage } from '../../components';
import { useDecision } from '../api-hooks';
import { Detail, DetailFallback } from '../components';
import { DocumentActions } from './DocumentActions';
import { DocumentComparison } from './DocumentComparison';
import { DocumentPicker } from './DocumentPicker';
import { useVerification } from './queries';

export function VerificationPanel({ id: userId }: { id: string }) {
  const { t } = useTranslation('console');
  const query = useVerification(userId);
  const { mutateAsync, isPending, error } = useDecision(reviewEndpoints.decideDocument);
  const [pickedId, setPickedId] = useState<string>();
  if (!query.data) return <DetailFallback query={query} />;

  const { name, photoUrl, language, documents } = query.data;
  const pendingDocuments = documents.filter(({ status }) => status === 'pending');
  const document =
    documents.find(({ id }) => id === pickedId) ?? pendingDocuments[0] ?? documents[0];
  if (!document) {
    return (
      <StateMessage
        icon={idCardOutline}
        tone="neutral"
        title={name}
        message={t('verification.noDocuments')}
      />
    );
  }

  const decideDocument = async (body: DocumentDecision) => {
    // After a refusal the same document stays on screen, in its current state.
    setPickedId(document.id);
    await mutateAsync({ params: { id: document.id }, body });
    setPickedId(undefined);
  };
  const isFinished = pendingDocuments.length === 0;

  return (
    <Detail
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      caption={t('verification.progress', {
        decided: documents.length - pendingDocuments.length,
        total: documents.length,
      })}
      trailing={
        <Link className="button" data-variant="quiet" to={`/users/${userId}`}>
          <Icon icon={personOutline} />
          {t('users.account')}
        </Link>
      }
      hint={isFinished ? t('verification.finished') : t(`documents.checks.${document.type}`)}
      error={error}
      actions={
        document.status === 'pending' && (
          <DocumentActions
            key={document.id}
            document={document}
            language={language}
            isBusy={isPending}
            onDecide={decideDocument}
          />
        )
      }
    >
      <DocumentPicker documents={documents} selectedId={document.id} onPick={setPickedId} />
      <DocumentComparison verification={query.data} document={document} />
    </Detail>
  );
}

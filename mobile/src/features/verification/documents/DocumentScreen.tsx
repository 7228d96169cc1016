import { DOCUMENT_SIDES, findDocument, type DocumentSide } from '@ekraah/core/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Note,
  QueryFallback,
  Screen,
  Skeleton,
  Stack,
  Text,
  useDiscardGuard,
} from '../../../design-system';
import { useScreenExit, type ScreenProps } from '../../../navigation';
import { getDevice } from '../../../services';
import { useDocuments, useSubmitDocument } from '../queries';
import { PhotoSlot } from './PhotoSlot';
import { ReviewBanner } from './ReviewBanner';

/** The image id of each side that the user has photographed, or null until its upload succeeds. */
type NewImageIds = Partial<Record<DocumentSide, string | null>>;

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { type, vehicleId } = route.params;
  const { t } = useTranslation('verification');
  const { closeScreen } = useScreenExit();
  const documentsQuery = useDocuments();
  const submitDocument = useSubmitDocument();
  const [newImageIds, setNewImageIds] = useState<NewImageIds>({});
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const hasChanges = Object.keys(newImageIds).length > 0;
  const { allowLeave } = useDiscardGuard(hasChanges);
  const title = t(`documents.${type}.title`);

  if (!documentsQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={documentsQuery} skeleton={<Skeleton height={220} radius="card" />} />
      </Screen>
    );
  }

  const document = findDocument(documentsQuery.data, type, vehicleId);
  const isApproved = document?.status === 'approved';
  const canSubmit = !isApproved && (hasChanges || document?.status !== 'pending');
  const slots = DOCUMENT_SIDES[type].map((side, index) => ({
    side,
    imageId: (side in newImageIds ? newImageIds[side] : document?.imageIds[index]) ?? null,
  }));

  function setSideImage(side: DocumentSide, imageId: string | null): void {
    setNewImageIds((imageIds) => ({ ...imageIds, [side]: imageId }));
    setIsSubmitAttempted(false);
  }

  async function sendForReview(): Promise<void> {
    setIsSubmitAttempted(true);
    const imageIds = slots.map((slot) => slot.imageId).filter((imageId) => imageId !== null);
    if (imageIds.length < slots.length) return;

    await submitDocument.mutateAsync({ body: { type, vehicleId, imageIds } });
    getDevice().playHaptic('success');
    allowLeave();
    closeScreen();
  }

  const footer = canSubmit && (
    <ActionBar>
      <Button flex label={t('send')} onPress={sendForReview} />
    </ActionBar>
  );

  return (
    <Screen title={title} footer={footer}>
      <Stack gap="lg">
        {document && <ReviewBanner document={document} />}
        {!isApproved && <Text color="muted">{t(`documents.${type}.instructions`)}</Text>}
        {slots.map(({ side, imageId }) => (
          <PhotoSlot
            key={side}
            label={type === 'selfie' ? title : t(`sides.${side}`)}
            subject={type === 'selfie' ? 'portrait' : 'document'}
            imageId={imageId}
            isReadOnly={isApproved}
            isMissing={isSubmitAttempted && imageId === null}
            onChange={(newImageId) => setSideImage(side, newImageId)}
          />
        ))}
        <Note icon="lock-closed-outline" message={t('privacy')} />
      </Stack>
    </Screen>
  );
}

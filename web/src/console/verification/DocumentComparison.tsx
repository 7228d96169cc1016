import type { VerificationCase } from '@ekraah/core/api/verification';
import type { VerificationDocument } from '@ekraah/core/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components';
import { describeDocumentSide } from './document-labels';
import { DocumentFacts } from './DocumentFacts';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ImageViewer } from './ImageViewer';

const ZOOM_SHORTCUTS = 'ZXC';

/** A document beside the selfie, or the selfie beside the front of the ID. */
export function DocumentComparison({
  verification,
  document,
}: {
  verification: VerificationCase;
  document: VerificationDocument;
}) {
  const { t } = useTranslation('console');
  const [zoomedImageId, setZoomedImageId] = useState<string>();

  const listImages = ({ type, imageIds }: VerificationDocument) =>
    imageIds.map((imageId, sideIndex) => ({
      imageId,
      label: describeDocumentSide(t, type, sideIndex),
    }));
  const referenceType = document.type === 'selfie' ? 'id' : 'selfie';
  const documentImages = listImages(document);
  const referenceImages = verification.documents
    .filter(({ type }) => type === referenceType)
    .flatMap(listImages)
    .slice(0, 1);
  const images = [...documentImages, ...referenceImages];
  const thumbnails = images.map((image, index) => (
    <DocumentThumbnail
      key={image.imageId}
      {...image}
      shortcut={ZOOM_SHORTCUTS.charAt(index)}
      onZoom={() => setZoomedImageId(image.imageId)}
    />
  ));
  const zoomedImage = images.find(({ imageId }) => imageId === zoomedImageId);

  return (
    <div className="document-comparison">
      <div>
        {thumbnails.slice(0, documentImages.length)}
        {document.reason && (
          <Card title={t('rejection.reason')}>
            <blockquote>{document.reason}</blockquote>
          </Card>
        )}
      </div>
      <div>
        {thumbnails.slice(documentImages.length)}
        <DocumentFacts verification={verification} document={document} />
      </div>
      {zoomedImage && <ImageViewer {...zoomedImage} onClose={() => setZoomedImageId(undefined)} />}
    </div>
  );
}

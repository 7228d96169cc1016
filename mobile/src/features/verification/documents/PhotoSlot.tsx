import { buildEndpointPath } from '@ekraah/core/api/endpoint';
import { verificationEndpoints } from '@ekraah/core/api/verification';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  PhotoSheet,
  ProgressBar,
  Row,
  Stack,
  Text,
  TextButton,
} from '../../../design-system';
import type { PhotoRequest, PickedPhoto } from '../../../device/types';
import {
  getAuthHeaders,
  isTransientError,
  resolveApiUrl,
  translateRequestError,
} from '../../../services';
import { useUploadImage } from '../queries';
import { PhotoFrame } from './PhotoFrame';

interface PhotoSlotProps {
  label: string;
  subject: PhotoRequest['subject'];
  imageId: string | null;
  isReadOnly: boolean;
  /** Shows an error, because the user tried to submit without this image. */
  isMissing: boolean;
  /** Receives null when an upload starts, and the image's id when it succeeds. */
  onChange: (imageId: string | null) => void;
}

/** Picks and uploads one side of a document. */
export function PhotoSlot({
  label,
  subject,
  imageId,
  isReadOnly,
  isMissing,
  onChange,
}: PhotoSlotProps) {
  const { t } = useTranslation('verification', { keyPrefix: 'slot' });
  const upload = useUploadImage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const pickedPhoto = upload.variables?.file;
  const source = useMemo(() => getImageSource(pickedPhoto, imageId), [pickedPhoto, imageId]);

  const missingMessage = t(upload.isPending ? 'waitForUpload' : 'required');
  const error =
    translateRequestError(upload.error, 'file') ?? (isMissing ? missingMessage : undefined);

  function uploadPhoto(file: PickedPhoto): void {
    onChange(null);
    setUploadedFraction(0);
    upload.mutate(
      { file, onProgress: setUploadedFraction },
      { onSuccess: ({ id }) => onChange(id) },
    );
  }

  return (
    <Stack gap="xs">
      <Field label={label} isLabelHidden={subject === 'portrait'} error={error}>
        <PhotoFrame
          label={label}
          subject={subject}
          source={source}
          hasError={error !== undefined}
          onPress={isReadOnly || upload.isPending ? undefined : () => setIsSheetOpen(true)}
          overlay={upload.isPending && <UploadProgress fraction={uploadedFraction} />}
        />
      </Field>
      {upload.isError && isTransientError(upload.error) && (
        <Row>
          <TextButton
            icon="refresh"
            label={t('retryUpload')}
            onPress={() => uploadPhoto(upload.variables.file)}
          />
        </Row>
      )}
      <PhotoSheet
        isOpen={isSheetOpen}
        title={label}
        subject={subject}
        onPick={uploadPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </Stack>
  );
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation('verification');
  const label = t('slot.uploading', { percent: Math.round(fraction * 100) });
  return (
    <Card>
      <Text variant="strong" align="center">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

function getImageSource(pickedPhoto: PickedPhoto | undefined, imageId: string | null) {
  if (pickedPhoto) return { uri: pickedPhoto.uri };
  if (imageId === null) return null;
  const path = buildEndpointPath(verificationEndpoints.getImage, { id: imageId });
  return { uri: resolveApiUrl(path), headers: getAuthHeaders() };
}

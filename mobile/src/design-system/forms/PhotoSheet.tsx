import { useTranslation } from 'react-i18next';
import type { PhotoRequest, PickedPhoto } from '../../device/types';
import { getDevice, showToast } from '../../services';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { confirmAction } from '../overlays/confirm-action';
import { Sheet } from '../overlays/Sheet';

interface PhotoSheetProps {
  isOpen: boolean;
  title: string;
  subject: PhotoRequest['subject'];
  onPick: (photo: PickedPhoto) => void;
  onClose: () => void;
}

/** Offers the camera and the gallery, and closes itself once a photo is picked. */
export function PhotoSheet({ subject, onPick, ...sheet }: PhotoSheetProps) {
  const { t } = useTranslation();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      confirmLabel: t('actions.openSettings'),
    });
    if (isConfirmed) await getDevice().openSettings();
  }

  // The sheet stays open meanwhile, because iOS cannot present a picker from a closing modal.
  async function pickPhoto(source: PhotoRequest['source']): Promise<void> {
    try {
      const result = await getDevice().pickPhoto({ source, subject });
      if (result.status === 'denied') await offerSettings();
      if (result.status !== 'picked') return;
      onPick(result.photo);
      sheet.onClose();
    } catch {
      showToast(t('photo.failed'), { kind: 'error' });
    }
  }

  return (
    <Sheet {...sheet}>
      <ListGroup>
        <ListRow
          icon="camera-outline"
          title={t('photo.camera')}
          onPress={() => pickPhoto('camera')}
        />
        <ListRow
          icon="images-outline"
          title={t('photo.library')}
          onPress={() => pickPhoto('library')}
        />
      </ListGroup>
    </Sheet>
  );
}

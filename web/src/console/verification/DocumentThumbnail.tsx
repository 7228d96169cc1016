import { expandOutline, refreshOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components';
import { useShortcut } from '../components';
import { useDocumentImage } from './queries';

interface DocumentThumbnailProps {
  imageId: string;
  label: string;
  shortcut: string;
  onZoom: () => void;
}

export function DocumentThumbnail({ imageId, label, shortcut, onZoom }: DocumentThumbnailProps) {
  const { t } = useTranslation(['console', 'common']);
  const buttonRef = useShortcut<HTMLButtonElement>(shortcut);
  const { data: imageUrl, isError, isPending, refetch } = useDocumentImage(imageId);
  return (
    <button
      ref={buttonRef}
      type="button"
      className="document-thumbnail"
      aria-busy={isPending}
      aria-keyshortcuts={shortcut}
      onClick={isError ? () => void refetch() : onZoom}
    >
      <span className="document-thumbnail-bar caption">
        <span className="label">{label}</span>
        <Icon icon={isError ? refreshOutline : expandOutline} />
        {isError ? t('common:retry') : t('viewer.zoom')}
        <kbd aria-hidden>{shortcut}</kbd>
      </span>
      <span className="document-thumbnail-image">
        {imageUrl && <img src={imageUrl} alt="" />}
        {isError && <span className="error-text">{t('viewer.loadFailed')}</span>}
      </span>
    </button>
  );
}

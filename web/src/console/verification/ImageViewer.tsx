import { add, refreshOutline, remove } from 'ionicons/icons';
import { useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { useTranslation } from 'react-i18next';
import { TransformComponent, TransformWrapper, useControls } from 'react-zoom-pan-pinch';
import { Button } from '../../components';
import { Dialog } from '../components';
import { useDocumentImage } from './queries';

const PAN_STEP_PX = 120;

interface ImageViewerProps {
  imageId: string;
  label: string;
  onClose: () => void;
}

export function ImageViewer({ imageId, label, onClose }: ImageViewerProps) {
  const { t } = useTranslation('console');
  const { data: imageUrl } = useDocumentImage(imageId);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  return (
    <Dialog label={label} className="image-viewer" onClose={onClose}>
      <TransformWrapper>
        <header className="row">
          <div className="row-text">
            <h2>{label}</h2>
            <p className="caption">{t('viewer.hint')}</p>
          </div>
          <ViewerControls onRotate={() => setQuarterTurnCount((count) => count + 1)} />
          <Button onClick={onClose}>
            {t('viewer.close')}
            <kbd aria-hidden>Esc</kbd>
          </Button>
        </header>
        <div className="image-viewer-stage">
          <TransformComponent>
            <div className="image-viewer-canvas">
              <img
                src={imageUrl}
                alt={label}
                data-sideways={quarterTurnCount % 2 === 1}
                style={{ rotate: `${quarterTurnCount * 90}deg` }}
              />
            </div>
          </TransformComponent>
        </div>
      </TransformWrapper>
    </Dialog>
  );
}

function ViewerControls({ onRotate }: { onRotate: () => void }) {
  const { t } = useTranslation('console');
  const controls = useControls();
  const zoomIn = () => void controls.zoomIn();
  const zoomOut = () => void controls.zoomOut();

  useHotkeys('equal, shift+equal', zoomIn);
  useHotkeys('minus', zoomOut);
  useHotkeys('r', onRotate);
  useHotkeys('left', () => void controls.panBy(PAN_STEP_PX, 0));
  useHotkeys('right', () => void controls.panBy(-PAN_STEP_PX, 0));
  useHotkeys('up', () => void controls.panBy(0, PAN_STEP_PX));
  useHotkeys('down', () => void controls.panBy(0, -PAN_STEP_PX));

  return (
    <>
      <Button icon={add} aria-label={t('viewer.zoomIn')} onClick={zoomIn} />
      <Button icon={remove} aria-label={t('viewer.zoomOut')} onClick={zoomOut} />
      <Button icon={refreshOutline} onClick={onRotate}>
        {t('viewer.rotate')}
        <kbd aria-hidden>R</kbd>
      </Button>
    </>
  );
}

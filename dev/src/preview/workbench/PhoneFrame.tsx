import { use, useEffect, useState } from 'react';
import { SAFE_AREA_INSETS } from '../device/safe-area';
import { ApiUrlContext } from '../panel/queries';
import { StatusBar } from './StatusBar';

const BEZEL_WIDTH = 11;

export const FRAME_SIZE = { width: 390 + 2 * BEZEL_WIDTH, height: 844 + 2 * BEZEL_WIDTH };

interface PhoneFrameProps {
  phoneId: string;
  isFramed: boolean;
  scale: number;
}

/** The app runs in an iframe, so that its window size, modals and module state are its own. */
export function PhoneFrame({ phoneId, isFramed, scale }: PhoneFrameProps) {
  const backendPort = new URL(use(ApiUrlContext)).port;
  const [appDocument, setAppDocument] = useState<Document | null>(null);
  useEffect(() => {
    appDocument?.documentElement.toggleAttribute('data-frameless', !isFramed);
  }, [appDocument, isFramed]);

  const frameStyle = {
    ...FRAME_SIZE,
    borderWidth: BEZEL_WIDTH,
    // Playwright misplaces clicks in an iframe that is scaled by the `scale` property.
    transform: `scale(${scale})`,
    // A scaled element keeps its layout size, so the margins take back the difference.
    marginInline: (FRAME_SIZE.width * (scale - 1)) / 2,
    marginBlock: (FRAME_SIZE.height * (scale - 1)) / 2,
  };

  return (
    <div className={isFramed ? 'phone phone-framed' : 'phone'} style={isFramed ? frameStyle : {}}>
      <iframe
        title={`Phone ${phoneId}`}
        src={`/?phone=${phoneId}&backendPort=${backendPort}`}
        onLoad={({ currentTarget }) => setAppDocument(currentTarget.contentDocument)}
      />
      {isFramed && <StatusBar height={SAFE_AREA_INSETS.top} />}
    </div>
  );
}

import { PALETTES } from '@ekraah/core/tokens';
import { toCssVariables } from '@ekraah/web/css-variables';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { DevPanel } from '../panel/DevPanel';
import { ApiUrlContext } from '../panel/queries';
import { PanelDrawer } from './PanelDrawer';
import { FRAME_SIZE, PhoneFrame } from './PhoneFrame';
import { SmsNotification } from './SmsNotification';
import { Stage } from './Stage';
import './workbench.css';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const PANEL_WIDTH = 360;
const STAGE_GAP = 24;

// The backend is on loopback, so it is reachable while the browser reports no network.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** The phones beside the dev panel. In a narrow window, one phone fills it and the panel is a drawer. */
export function Workbench({ apiUrl }: { apiUrl: string }) {
  const { width, height } = useWindowDimensions();
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const phoneIds = hasSecondPhone ? ['1', '2'] : ['1'];
  const widthPerPhone = (width - PANEL_WIDTH - STAGE_GAP) / phoneIds.length - STAGE_GAP;
  const scale = Math.min(
    1,
    widthPerPhone / FRAME_SIZE.width,
    (height - 2 * STAGE_GAP) / FRAME_SIZE.height,
  );
  const panel = <DevPanel phoneIds={phoneIds} onSecondPhoneChange={setHasSecondPhone} />;

  return (
    <ApiUrlContext value={apiUrl}>
      <QueryClientProvider client={queryClient}>
        <div className="workbench" style={toCssVariables(PALETTES.dark)}>
          <Stage gap={STAGE_GAP}>
            {phoneIds.map((phoneId) => (
              <PhoneFrame key={phoneId} phoneId={phoneId} isFramed={isFramed} scale={scale} />
            ))}
            {!isFramed && <SmsNotification />}
          </Stage>
          {isFramed ? (
            <aside className="sidebar" aria-label="Dev panel" style={{ width: PANEL_WIDTH }}>
              {panel}
            </aside>
          ) : (
            <PanelDrawer>{panel}</PanelDrawer>
          )}
        </div>
      </QueryClientProvider>
    </ApiUrlContext>
  );
}

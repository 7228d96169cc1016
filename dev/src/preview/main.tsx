import '@expo/metro-runtime';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './device';
import { emulateSafeArea } from './device/safe-area';
import { PreviewPhone } from './PreviewPhone';
import { Workbench } from './workbench/Workbench';

/** With `?phone=ID` the page is one phone's screen. Without it, it frames such pages beside the panel. */
async function startPreview(): Promise<void> {
  const params = new URLSearchParams(location.search);
  const backendPort = Number(params.get('backendPort') ?? (await fetchBackendPort()));
  const apiUrl = `http://${location.hostname}:${backendPort}`;
  const phoneId = params.get('phone');

  if (phoneId === null) {
    registerRootComponent(() => <Workbench apiUrl={apiUrl} />);
    return;
  }
  emulateSafeArea();
  const device = createBrowserDevice(apiUrl, phoneId);
  registerRootComponent(() => <PreviewPhone apiUrl={apiUrl} device={device} />);
}

async function fetchBackendPort(): Promise<string> {
  const { data } = await axios.get<{ backendPort: string }>('/preview-config.json');
  return data.backendPort;
}

void startPreview();

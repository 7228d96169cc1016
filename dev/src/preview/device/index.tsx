import type { Device } from '@ekraah/mobile/device';
import { MapView } from '@ekraah/web/map';
import { DateTimeInput } from './DateTimeInput';
import { createLocation } from './location';
import { pickPhoto } from './photo-picker';
import { createStorage, createTokenStore } from './storage';
import { showSystemScreen } from './system-screen';

const MAP_WORKER_URL = '/maplibre-gl-worker.mjs';

export function createBrowserDevice(apiUrl: string, phoneId: string): Device {
  return {
    MapView: (props) => <MapView {...props} apiUrl={apiUrl} workerUrl={MAP_WORKER_URL} />,
    DateTimeInput,
    tokenStore: createTokenStore(phoneId),
    storage: createStorage(phoneId),
    location: createLocation(phoneId),
    pickPhoto,
    // A picked photo is only held in memory, and a page cannot clear the browser's own cache.
    clearPhotoCache: () => Promise.resolve(),

    composeSms: (recipients, text) =>
      showSystemScreen('SMS composer', { To: recipients.join(', '), Message: text }),
    dialPhone: (phoneNumber) => showSystemScreen('Dialer', { Number: phoneNumber }),
    shareText: (text) => showSystemScreen('Share sheet', { Text: text }),
    shareFile: ({ name, content }) =>
      showSystemScreen('Share sheet', { File: name, Content: content }),
    openCheckout: (url) => showSystemScreen('Checkout', { Address: url }),
    openSettings: () =>
      showSystemScreen('System settings', { Location: 'Allow or deny it in the dev panel.' }),

    speakText(text, language) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = `${language}-IN`;
      speechSynthesis.speak(utterance);
    },
    stopSpeech: () => speechSynthesis.cancel(),

    // A desktop has no screen timeout to prevent and no vibration motor.
    keepScreenAwake: () => () => undefined,
    playHaptic: () => undefined,
  };
}

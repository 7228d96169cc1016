import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as Sms from 'expo-sms';
import * as Speech from 'expo-speech';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';
import type { Device } from '../types';
import { playHaptic } from './haptics';
import { nativeLocation } from './location';
import { NativeMapView } from './map/NativeMapView';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { clearPhotoCache, SHARED_FILE_DIRECTORY } from './photo-cache';
import { pickPhoto } from './pick-photo';

const TOKEN_KEY = 'session-token';

export const nativeDevice: Device = {
  MapView: NativeMapView,
  DateTimeInput: NativeDateTimeInput,
  storage: AsyncStorage,
  location: nativeLocation,
  pickPhoto,
  clearPhotoCache,
  playHaptic,
  openSettings: Linking.openSettings,

  tokenStore: {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },

  async composeSms(recipients, text) {
    await Sms.sendSMSAsync(recipients, text);
  },

  async dialPhone(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, SHARED_FILE_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  speakText(text, language) {
    // In a separate audio session, iOS ducks the driver's music instead of stopping it.
    Speech.speak(text, { language: `${language}-IN`, useApplicationAudioSession: false });
  },

  stopSpeech() {
    void Speech.stop();
  },

  keepScreenAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },

  async openCheckout(url) {
    await WebBrowser.openBrowserAsync(url);
  },
};

import type { Notice } from '@ekraah/core/entities';
import type { LatLng } from '@ekraah/core/geometry';
import type { Language } from '@ekraah/core/i18n';
import type { MapViewProps } from '@ekraah/core/map-view';
import type { ColorScheme } from '@ekraah/core/tokens';
import type { PositionFix } from '@ekraah/core/tracking';
import type { InitialState } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

export type Unsubscribe = () => void;

/** Makes `children`, the field as the app draws it, open the platform's date or time picker. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  /** YYYY-MM-DD. */
  minDate?: string;
  /** YYYY-MM-DD. */
  maxDate?: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  children: ReactNode;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `blocked` means that the system will not ask again, so only its settings can grant access. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface DeviceLocation {
  getPermission(): Promise<LocationPermission>;
  /** Also offers to turn on location services. No other method opens a system dialog. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects without permission or without a position fix. */
  getCurrentPosition(): Promise<LatLng>;
  /** The system's cached fix, if it is recent enough. Rejects without permission. */
  getLastKnownPosition(maxAgeMs: number): Promise<LatLng | null>;
  watchPosition(onPosition: (fix: PositionFix) => void): Promise<Unsubscribe>;
}

export interface PhotoRequest {
  source: 'camera' | 'library';
  /** A `portrait` uses the front camera and a square crop. */
  subject: 'portrait' | 'document';
}

/** A resized JPEG. */
export interface PickedPhoto {
  /** Displays the photo before its upload. */
  uri: string;
  /** The value for `FormData.append`. React Native describes a file by its URI. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'denied' };

interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error' | 'heavy';

/** The platform capabilities that an entry point provides. */
export interface Device {
  MapView: ComponentType<MapViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  location: DeviceLocation;
  /** Rejects on a device that cannot send SMS. */
  composeSms: (recipients: string[], text: string) => Promise<void>;
  dialPhone: (phoneNumber: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
  pickPhoto: (request: PhotoRequest) => Promise<PhotoResult>;
  /** Deletes downloaded photos, copies of picked ones, which may show an ID, and shared files. */
  clearPhotoCache: () => Promise<void>;
  speakText: (text: string, language: Language) => void;
  stopSpeech: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  /** Opens a gateway's checkout page. Only the server knows whether the payment succeeded. */
  openCheckout: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
}

export interface SignIn {
  /** Resolves to a Google ID token, or to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Delivers notices as they are created. Without one, the app finds them by polling. */
export interface Notifier {
  /** Called at the start of each session, when the token store holds its token. */
  register(): Promise<void>;
  onMessage(handler: (notice: Notice) => void): Unsubscribe;
}

export interface AppProps {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  device: Device;
  signIn: SignIn;
  notifier?: Notifier;
  /** The URL prefixes that open the app, such as `ekraah://`. Omit it to turn deep links off. */
  linkPrefixes?: string[];
  /** The screens that a signed-in app opens on. Defaults to Home, or to a deep link's screen. */
  initialNavigationState?: InitialState;
}

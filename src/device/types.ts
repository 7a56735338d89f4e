import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { PhotoMimeType } from '../../common/records/enums';
import type { GeoPoint } from '../../common/records/types';
import type { BillingFactory } from '../services/billing/types';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type LocationResult =
  { status: 'located'; point: GeoPoint } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  getCurrentPosition(): Promise<LocationResult>;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file, which the system may delete at any time. */
  uri: string;
  mimeType: PhotoMimeType;
  sizeBytes: number;
  width?: number;
  height?: number;
}

export type PhotoPickResult =
  | { status: 'picked'; photos: PickedPhoto[]; unsupportedCount?: number }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'unsupportedFormat' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}

/** The app's photo directory. Files have relative names, because its path changes between installs. */
export interface PhotoFiles {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  hasFile(fileName: string): Promise<boolean>;
  /** `sourceUri` comes from the photo picker or from `getUri`. */
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves also when the file does not exist. */
  removeFile(fileName: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}

/** The system share sheet. Each call resolves also when the user dismisses the sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
  shareViewAsImage(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface ApiConnection {
  baseUrl: string;
  /** Sends the requests. Without it, axios uses the platform's network stack. */
  transport?: AxiosAdapter;
}

export interface GradientViewProps {
  colors: string[];
  /** Fractions of the view's size. The default runs from top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
}

export interface PhotoViewProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  languageTag: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export interface MapMarker {
  id: string;
  point: GeoPoint;
  label: string;
  color: string;
}

export interface MapRoute {
  id: string;
  points: GeoPoint[];
  color: string;
}

/** Every point, in and out, is WGS-84. The map fits its markers and routes. */
export interface MapViewProps {
  markers: MapMarker[];
  routes: MapRoute[];
  /** The centre while there is no marker. */
  initialCenter?: GeoPoint;
  isInteractive: boolean;
  style?: StyleProp<ViewStyle>;
  onPressPoint?: (point: GeoPoint) => void;
  /** Called if the map does not load in time. */
  onUnavailable: () => void;
}

export interface DeviceViews {
  GradientView: ComponentType<GradientViewProps>;
  BlurView: ComponentType<BlurViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build that has no map provider. */
  MapView: ComponentType<MapViewProps> | null;
}

/** Everything that only a phone can do. The entry point hands it to `App`. */
export interface DeviceAdapters {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  clipboard: { getText(): Promise<string> };
  /** The device's BCP 47 language tags, most preferred first. */
  locale: { getLanguageTags(): string[] };
  links: SystemLinks;
  api: ApiConnection;
  createBilling: BillingFactory;
  views: DeviceViews;
}

import type {
  CoreServices,
  ImageSize,
  LogoSource,
  PickedPhoto,
  TemporaryImage,
} from '@sitelog/core';
import type { Rectangle } from '@sitelog/protocol';
import type { i18n } from 'i18next';
import type { ComponentType, Ref } from 'react';

export type PermissionName = 'microphone' | 'camera' | 'location';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /** Android can report a permanent denial as `undetermined`. Only `request` is reliable. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Each method resolves to an empty list, or null, when the user cancels. */
export interface PhotoPicker {
  /** The caller obtains the camera permission first. */
  takePhoto(): Promise<PickedPhoto[]>;
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns, once, the result that arrived after Android destroyed the app behind the camera. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /** Rejects if the chosen file is not an image. */
  pickLogo(): Promise<LogoSource | null>;
}

export interface OutgoingFile {
  uri: string;
  /** The name that the recipient sees. */
  fileName: string;
  contentType: string;
}

export interface FileSharing {
  shareFile(file: OutgoingFile): Promise<void>;
  /** `unknown` means that the system does not say whether the user went through with it. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled' | 'unknown'>;
}

export interface AudioPlaybackHandle {
  seekTo(positionSec: number): void;
}

/** Plays one file and draws nothing. Mount it again with a new `key` for another file. */
export interface AudioPlaybackProps {
  ref?: Ref<AudioPlaybackHandle>;
  uri: string;
  startPositionSec: number;
  isPlaying: boolean;
  rate: number;
  onProgress(positionSec: number): void;
  onEnd(): void;
  onError(error: unknown): void;
}

/** Fills its parent with the pages of a PDF, scrolling vertically. */
export interface PdfViewProps {
  uri: string;
  onPageChange(pageIndex: number, pageCount: number): void;
  onError(error: unknown): void;
}

/** Shows the system's date picker while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(localDate: string): void;
  onCancel(): void;
}

export interface AnnotationRenderRequest {
  imageUri: string;
  /** In pixels of the upright image. */
  crop: Rectangle;
  outputSize: ImageSize;
  /** A whole SVG document that is stretched over the output. */
  overlaySvg: string;
}

export interface AnnotationRenderer {
  /** The off-screen view that a render is captured from. It must be mounted during `render`. */
  Surface: ComponentType;
  render(request: AnnotationRenderRequest): Promise<TemporaryImage>;
}

export type HapticEvent = 'start' | 'stop' | 'success' | 'warning' | 'selection';

export type LayoutDirection = 'ltr' | 'rtl';

/** Everything that the app needs from the platform. An entry point creates it once. */
export interface Services extends CoreServices {
  /** BCP-47 tags from the phone's settings, the preferred one first. */
  deviceLocales: string[];
  /** A phone reloads the app to change the direction, so never call this during a recording. */
  applyLayoutDirection(direction: LayoutDirection): Promise<void>;
  legalUrls: { terms: string; privacy: string };
  permissions: Permissions;
  photoPicker: PhotoPicker;
  fileSharing: FileSharing;
  annotationRenderer: AnnotationRenderer;
  playHaptic(event: HapticEvent): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  openUrl(url: string): Promise<void>;
  openMap(lat: number, lng: number): Promise<void>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): Promise<void>;
  /** Sets the work that the system's background task runs, and asks for it to be scheduled. */
  registerBackgroundTask(task: () => Promise<void>): Promise<void>;
  AudioPlayback: ComponentType<AudioPlaybackProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** Adapters use `i18n` for text that the system shows, such as the recording notification. */
export type CreateServices = (i18n: i18n) => Promise<Services>;

export const RECORDER_SAMPLE_RATE_HZ = 16_000;

export interface RecorderListener {
  /** Receives mono samples from -1 to 1 at `RECORDER_SAMPLE_RATE_HZ`, about ten times a second. */
  onSamples(samples: Float32Array): void;
  /** A call, a lost input or the system ended the recording. The caller must still call `stop`. */
  onInterruption(): void;
}

export interface Recorder {
  /** Rejects when the microphone cannot be opened or a recording is already running. */
  start(listener: RecorderListener): Promise<void>;
  /**
   * Releases the microphone and returns the URI of a temporary M4A file, or null when there is no
   * complete file. The caller then keeps the samples that it received.
   */
  stop(): Promise<string | null>;
}

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the provider took the fix. A cached fix can be minutes old. */
  timeMs: number;
}

export interface LocationProvider {
  /** Asks for permission if it is undetermined, and returns whether it is granted. */
  requestAccess(): Promise<boolean>;
  /** May never settle. Rejects when location services are off. */
  getFix(): Promise<LocationFix>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A temporary JPEG, with its size when upright. */
export interface TemporaryImage extends ImageSize {
  uri: string;
}

export interface ImageProcessor {
  /** Returns the size after EXIF orientation is applied. Rejects if the file is not an image. */
  getSize(uri: string): Promise<ImageSize>;
  /** Writes an upright JPEG of exactly `size`, without EXIF. `quality` is from 0 to 1. */
  resize(uri: string, size: ImageSize, quality: number): Promise<TemporaryImage>;
}

/** A temporary JPEG from the camera or the photo library. */
export interface PickedPhoto {
  uri: string;
  isImported: boolean;
  /** From a library photo's EXIF data. Null when unknown and for a photo that was just taken. */
  takenAt: string | null;
}

const MEGABYTE = 1_000_000;
const MEBIBYTE = 1024 * 1024;

export const FREE_PROJECT_LIMIT = 2;

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_TRANSCRIPT_LENGTH = 100_000;
export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;
export const MAX_VOCABULARY_LENGTH = 600;
export const MAX_DAY_NOTE_LENGTH = 10_000;
export const MAX_SIGNATURE_LENGTH = 50_000;
export const MAX_LOGO_LENGTH = 400_000;

export const MAX_DELAY_MIN = 365 * 24 * 60;
export const MAX_CREW_SIZE = 9999;
export const MAX_SIGNED_ITEM_COUNT = 5000;

export const MAX_CLIP_DURATION_SEC = 600;
export const MAX_CLIPS_PER_ENTRY = 50;
export const MAX_PHOTOS_PER_ENTRY = 20;
/** A photo that is added later follows the last one, so removals leave gaps. */
export const MAX_PHOTO_POSITION = 32_767;
export const MAX_WAVEFORM_LENGTH = 64;
export const MAX_ANNOTATION_SHAPE_COUNT = 200;
export const MAX_STROKE_POINT_COUNT = 500;
export const MAX_DAILY_TRANSCRIPTION_SEC = 12 * 60 * 60;

export const MAX_AUDIO_FILE_BYTES = 25 * MEGABYTE;
export const MAX_PHOTO_FILE_BYTES = 40 * MEGABYTE;
export const MAX_REPORT_FILE_BYTES = 100 * MEGABYTE;
export const MAX_UPLOAD_CHUNK_BYTES = 8 * MEBIBYTE;

export const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_PUSH_BYTES = 5 * MEGABYTE;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const AUDIO_LINK_LIFETIME_DAYS = 90;
export const BACKUP_RETENTION_DAYS = 30;

import type { AutomaticStopReason, DraftContent } from '@sitelog/core';
import { MAX_CLIPS_PER_ENTRY, MAX_PHOTO_FILE_BYTES, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { IconComponent } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import type { Tone } from '../../ui/tokens';
import { useOpenSettings } from './CaptureDialogs';
import { useStorageLevelQuery } from './queries';
import type { CaptureProblem } from './useCaptureProblem';
import type { Recording } from './useRecording';

type NoticeName = CaptureProblem | AutomaticStopReason | 'microphoneDenied' | 'storageLow';

const APPEARANCES: Record<NoticeName, { tone: Tone; icon: IconComponent }> = {
  clip_limit_reached: { tone: 'warning', icon: MicOff },
  durationLimit: { tone: 'info', icon: Timer },
  interruption: { tone: 'warning', icon: CirclePause },
  microphone_unavailable: { tone: 'danger', icon: MicOff },
  microphoneDenied: { tone: 'warning', icon: MicOff },
  photo_limit_reached: { tone: 'warning', icon: Images },
  photo_too_large: { tone: 'danger', icon: ImageOff },
  photo_unreadable: { tone: 'danger', icon: ImageOff },
  photoFailed: { tone: 'danger', icon: ImageOff },
  recordingFailed: { tone: 'danger', icon: MicOff },
  saveFailed: { tone: 'danger', icon: CircleAlert },
  storage_full: { tone: 'danger', icon: HardDrive },
  storageFull: { tone: 'danger', icon: HardDrive },
  storageLow: { tone: 'warning', icon: HardDrive },
};

const STORAGE_NOTICE_NAMES = { sufficient: null, low: 'storageLow', full: 'storage_full' } as const;

export function NamedNotice({ name }: { name: NoticeName }): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const openSettings = useOpenSettings();
  const limits = {
    maxClipCount: MAX_CLIPS_PER_ENTRY,
    maxPhotoCount: MAX_PHOTOS_PER_ENTRY,
    maxPhotoSize: formatSize(MAX_PHOTO_FILE_BYTES),
  };
  const settingsAction = { label: t('capture.openSettings'), onPress: openSettings };
  return (
    <Notice
      {...APPEARANCES[name]}
      title={t(`capture.notices.${name}.title`)}
      message={t(`capture.notices.${name}.message`, limits)}
      action={name === 'microphoneDenied' ? settingsAction : undefined}
    />
  );
}

interface CaptureNoticeProps {
  problem: CaptureProblem | null;
  recording: Recording;
  recoveredDraft: DraftContent | null;
}

/** Shows one notice, the most urgent, so that the timer stays in view on a small phone. */
export function CaptureNotice({
  problem,
  recording,
  recoveredDraft,
}: CaptureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const storageLevel = useStorageLevelQuery().data ?? 'sufficient';
  const eventName = problem ?? recording.automaticStopReason;
  const conditionName = recording.isMicrophoneDenied
    ? 'microphoneDenied'
    : STORAGE_NOTICE_NAMES[storageLevel];
  const name = eventName ?? conditionName;

  if (name !== null) return <NamedNotice name={name} />;
  if (!recoveredDraft || recording.isRecording) return null;
  const time = formatDateTime(recoveredDraft.recordedAt, recoveredDraft.tzOffsetMin);
  return (
    <Notice
      tone="info"
      icon={ArchiveRestore}
      title={t('capture.recovered.title')}
      message={t('capture.recovered.message', { time })}
    />
  );
}

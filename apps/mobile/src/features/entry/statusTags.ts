import type { SyncState, TranscriptView } from '@sitelog/core';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Loader from 'lucide-react-native/icons/loader';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { TagProps } from '../../ui/Tag';

const TRANSCRIPT_STYLES = {
  pending: { icon: Clock, tone: 'neutral' },
  processing: { icon: Loader, tone: 'neutral' },
  done: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  edited: { icon: Pencil, tone: 'info' },
} as const;

const SYNC_STYLES = {
  synced: { icon: ShieldCheck, tone: 'success' },
  local: { icon: CloudOff, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'neutral' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

export function getTranscriptTag(
  t: TFunction,
  status: TranscriptView['status'] | 'edited',
): TagProps {
  return { ...TRANSCRIPT_STYLES[status], label: t(`entry.transcript.status.${status}`) };
}

export function getSyncTag(t: TFunction, syncState: SyncState): TagProps {
  return { ...SYNC_STYLES[syncState], label: t(`entry.backup.${syncState}`) };
}

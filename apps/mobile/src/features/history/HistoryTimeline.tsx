import type { EntryHistory, HistoryEdit } from '@sitelog/core';
import { LANGUAGES } from '@sitelog/protocol';
import type { TFunction } from 'i18next';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { getTranscriptTag } from '../entry/statusTags';
import { TimelineEvent, type TimelineEventProps } from './TimelineEvent';

const EDIT_STYLES = {
  current: { icon: Check, tone: 'success' },
  earlier: { icon: RotateCcwClock, tone: 'neutral' },
  superseded: { icon: RotateCw, tone: 'neutral' },
} as const;

function EditText({ edit: { text, state } }: { edit: HistoryEdit }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {text === '' ? (
        <Text color="secondaryText">{t('history.transcript.emptyEdit')}</Text>
      ) : (
        <Text selectable>{text}</Text>
      )}
      <TagRow>
        <Tag {...EDIT_STYLES[state]} label={t(`history.transcript.states.${state}`)} />
      </TagRow>
    </>
  );
}

function getMachineEvents(
  t: TFunction,
  { entry, machineTranscript }: EntryHistory,
): TimelineEventProps[] {
  if (!entry.transcript) return [];
  const event = { icon: AudioLines, title: t('history.transcript.machine') };
  if (!machineTranscript) {
    return [{ ...event, subtitle: getTranscriptTag(t, entry.transcript.status).label }];
  }
  const { text, originalText } = machineTranscript;
  if (!text && !originalText) return [{ ...event, subtitle: t('entry.transcript.noSpeech') }];

  const language = LANGUAGES[entry.spokenLang].nativeName;
  const versions = [
    { text: originalText, subtitle: t('entry.transcript.asSpoken', { language }) },
    { text, subtitle: LANGUAGES[entry.transcriptLang].nativeName },
  ];
  return versions
    .filter((version) => version.text)
    .map((version) => ({
      ...event,
      subtitle: version.subtitle,
      children: <Text selectable>{version.text}</Text>,
    }));
}

type ChangeEvent = TimelineEventProps & { timestamp: string };

/** Returns what users changed after Save, oldest first. */
function getChangeEvents(t: TFunction, { entry, edits }: EntryHistory): ChangeEvent[] {
  const events: ChangeEvent[] = edits.map((edit, index) => ({
    timestamp: edit.editedAt,
    icon: Pencil,
    title: t('history.transcript.edit', { number: index + 1 }),
    children: <EditText edit={edit} />,
  }));
  for (const [index, { addedAt }] of entry.photos.entries()) {
    const title = t('history.photos.added', { number: index + 1 });
    if (addedAt !== null) events.push({ timestamp: addedAt, icon: ImagePlus, title });
  }
  if (entry.photoRemovedAt !== null) {
    events.push({
      timestamp: entry.photoRemovedAt,
      icon: ImageMinus,
      title: t('history.photos.removed'),
      children: <Text variant="caption">{t('history.photos.removedNote')}</Text>,
    });
  }
  return events.sort((left, right) => Date.parse(left.timestamp) - Date.parse(right.timestamp));
}

export function HistoryTimeline({ history }: { history: EntryHistory }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { entry, utcOffset } = history;

  function formatEventTime(timestamp: string): string {
    const dateTime = formatDateTime(timestamp, entry.tzOffsetMin);
    return t('history.timeWithOffset', { dateTime, utcOffset });
  }

  const events: TimelineEventProps[] = [
    { icon: Smartphone, title: t('history.recorded'), subtitle: formatEventTime(entry.recordedAt) },
    entry.receivedAt === null
      ? {
          icon: CloudOff,
          title: t('history.notReceived'),
          subtitle: t('history.notReceivedDetail'),
        }
      : {
          icon: ShieldCheck,
          title: t('history.received'),
          subtitle: formatEventTime(entry.receivedAt),
          children: <Text variant="caption">{t('history.receivedNote')}</Text>,
        },
    ...getMachineEvents(t, history),
    ...getChangeEvents(t, history).map(({ timestamp, ...event }) => ({
      ...event,
      subtitle: formatEventTime(timestamp),
    })),
  ];

  return (
    <Card style={styles.card}>
      {events.map((event, index) => (
        <TimelineEvent key={index} {...event} isLast={index === events.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });

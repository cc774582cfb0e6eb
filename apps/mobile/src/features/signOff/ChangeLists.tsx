import type { DayItemLabel, SignOffView } from '@sitelog/core';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

const ICONS = {
  added: Plus,
  edited: Pencil,
  deleted: Trash2,
  transcribed: FileText,
  defectClosed: CircleCheck,
};

interface ItemRowProps {
  title: string;
  item: DayItemLabel & { type: keyof typeof ICONS };
}

function ItemRow({ title, item }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const time = item.recordedAt && formatTime(item.recordedAt, item.tzOffsetMin);
  const name = item.kind === 'daySheet' ? t('signOff.changes.daySheetFields') : item.name;
  const canOpen = item.kind === 'entry' && item.type !== 'deleted';
  return (
    <ListRow
      icon={ICONS[item.type]}
      title={title}
      subtitle={[time, name].filter(Boolean).join(' · ')}
      isStrong
      onPress={canOpen ? () => router.navigate(`/entries/${item.id}`) : undefined}
    />
  );
}

export function ChangeLists({
  changes,
  followUps,
}: Pick<SignOffView, 'changes' | 'followUps'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {changes.length > 0 && (
        <ListGroup title={t('signOff.changes.title')} footer={t('signOff.changes.footer')}>
          {changes.map((item) => (
            <ItemRow
              key={item.id}
              title={t(`signOff.changes.${item.kind}.${item.type}`)}
              item={item}
            />
          ))}
        </ListGroup>
      )}
      {followUps.length > 0 && (
        <ListGroup title={t('signOff.followUps.title')} footer={t('signOff.followUps.footer')}>
          {followUps.map((item) => (
            <ItemRow
              key={`${item.id} ${item.type}`}
              title={t(`signOff.followUps.${item.type}`)}
              item={item}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

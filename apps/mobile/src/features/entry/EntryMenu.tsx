import { canRemovePhoto } from '@sitelog/core';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import type { EntryOverlayProps } from './EntrySheets';
import { useEntryTitle } from './useEntryTitle';

export type EntryAction = 'title' | 'retry' | 'removePhoto' | 'move' | 'delete';

interface EntryMenuProps extends EntryOverlayProps {
  onOpen(action: EntryAction): void;
}

export function EntryMenu({ entry, onOpen, onClose }: EntryMenuProps): ReactNode {
  const { t } = useTranslation();
  const actions: (SheetAction | false)[] = [
    {
      title: t(entry.title === null ? 'entry.addTitle' : 'entry.editTitle'),
      icon: Type,
      onPress: () => onOpen('title'),
    },
    entry.clips.length > 0 && {
      title: t('entry.retry.again'),
      subtitle: t('entry.retry.againDetail'),
      icon: RotateCw,
      onPress: () => onOpen('retry'),
    },
    canRemovePhoto(entry) && {
      title: t('entry.photos.removeOne'),
      icon: ImageMinus,
      onPress: () => onOpen('removePhoto'),
    },
    { title: t('sync.rejection.move'), icon: FolderInput, onPress: () => onOpen('move') },
    {
      title: t('entry.deleteEntry'),
      icon: Trash2,
      isDanger: true,
      onPress: () => onOpen('delete'),
    },
  ];
  return (
    <ActionSheet
      title={useEntryTitle(entry)}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}

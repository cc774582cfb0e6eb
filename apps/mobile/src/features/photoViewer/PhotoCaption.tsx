import { MAX_LINE_LENGTH, type Photo } from '@sitelog/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextEditSheet } from '../../ui/TextEditSheet';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useUpdateCaptionMutation } from './queries';

interface CaptionSheetProps {
  photo: Photo;
  title: string;
  onClose(): void;
}

function CaptionSheet({ photo, title, onClose }: CaptionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      title={title}
      label={t('details.caption.title')}
      placeholder={t('details.caption.placeholder')}
      initialText={photo.caption ?? ''}
      maxLength={MAX_LINE_LENGTH}
      mutation={useUpdateCaptionMutation(photo.id)}
      onClose={onClose}
    />
  );
}

export function PhotoCaption({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { caption } = photo;
  const isCompact = useIsCompactHeight();
  const [isEditing, setIsEditing] = useState(false);
  const action = t(caption === null ? 'details.caption.add' : 'details.caption.edit');

  return (
    <>
      <Touchable
        label={caption ?? action}
        accessibilityHint={caption === null ? undefined : action}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <Text variant="bodyStrong" isCentered numberOfLines={isCompact ? 2 : 4} style={styles.text}>
          {caption ?? action}
        </Text>
        <Icon icon={Pencil} size={17} color="secondaryText" />
      </Touchable>
      {isEditing && (
        <CaptionSheet photo={photo} title={action} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -SPACING.sm,
  },
  text: { flexShrink: 1 },
});

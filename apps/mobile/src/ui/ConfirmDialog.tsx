import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { DialogWindow } from './ModalWindow';
import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** A notice or another choice, shown above the buttons. */
  children?: ReactNode;
}

/** Asks a question for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isLoading } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DialogWindow label={title} onRequestClose={props.onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.content}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          {props.children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'strong'}
            isLoading={isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="subtle"
            onPress={props.onCancel}
          />
        </View>
      </ScrollView>
    </DialogWindow>
  );
}

interface DiscardDialogProps {
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: SPACING.sm },
}));

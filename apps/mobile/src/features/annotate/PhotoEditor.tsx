import {
  createAnnotationEditor,
  createBlankAnnotation,
  type AnnotatablePhoto,
} from '@sitelog/core';
import { Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { BottomBar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/tokens';
import { useLeaveGuard } from '../capture/useLeaveGuard';
import { AnnotationCanvas } from './AnnotationCanvas';
import { CanvasOverlay } from './CanvasOverlay';
import { ColorPicker } from './ColorPicker';
import { LabelSheet } from './LabelSheet';
import { useAnnotatePhotoMutation } from './queries';
import { ToolPicker } from './ToolPicker';

interface PhotoEditorProps {
  photo: AnnotatablePhoto;
  imageUri: string;
}

export function PhotoEditor({ photo, imageUri }: PhotoEditorProps): ReactNode {
  const { t } = useTranslation();
  const { annotationRenderer } = useServices();
  const [editor] = useState(() =>
    createAnnotationEditor(photo, photo.annotation ?? createBlankAnnotation(photo)),
  );
  const { past, present, future } = useStore(editor.state, (state) => state.history);
  const editedLabel = useStore(editor.state, (state) => state.editedLabel);
  const hasChanges = past.length > 0;
  const { isConfirming, stay, leave } = useLeaveGuard(hasChanges);
  const annotatePhoto = useAnnotatePhotoMutation(photo, imageUri);
  const isSaving = annotatePhoto.isPending;

  function finishEditing(): void {
    if (hasChanges) annotatePhoto.mutate(present, { onSuccess: leave });
    else leave();
  }

  return (
    <>
      {/* On iOS, a stroke towards the end of the screen would be taken for the back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <annotationRenderer.Surface />
      <ScreenHeader exit="close">
        <IconButton
          label={t('annotate.undo')}
          icon={Undo2}
          isDisabled={!hasChanges || isSaving}
          onPress={editor.undo}
        />
        <IconButton
          label={t('annotate.redo')}
          icon={Redo2}
          isDisabled={future.length === 0 || isSaving}
          onPress={editor.redo}
        />
      </ScreenHeader>
      <View style={[styles.fill, isSaving && styles.locked]}>
        <AnnotationCanvas editor={editor} imageUri={imageUri} imageSize={photo} />
        <CanvasOverlay editor={editor} imageSize={photo} />
      </View>
      <BottomBar>
        {annotatePhoto.isError && (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title={t('annotate.saveFailed.title')}
            message={t('annotate.saveFailed.message')}
          />
        )}
        <View style={isSaving && styles.locked}>
          <ToolPicker editor={editor} />
        </View>
        <View style={styles.actions}>
          <ColorPicker editor={editor} />
          <Button
            label={t('common.done')}
            isLoading={isSaving}
            onPress={finishEditing}
            style={styles.fill}
          />
        </View>
      </BottomBar>
      {editedLabel && <LabelSheet initialText={editedLabel.text} onClose={editor.closeLabel} />}
      {isConfirming && !isSaving && (
        <ConfirmDialog
          title={t('annotate.leave.title')}
          message={t('annotate.leave.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          isDestructive
          onConfirm={leave}
          onCancel={stay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
});

import { hasDraftMedia, type DraftContent } from '@sitelog/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '../../shell/servicesContext';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { CaptureControls } from './CaptureControls';
import { CameraDeniedDialog, LeaveDialog } from './CaptureDialogs';
import { CaptureNotice } from './CaptureNotice';
import { ClipStrip } from './ClipStrip';
import { DetailChips } from './DetailChips';
import { LanguageSelectors } from './LanguageSelectors';
import { LevelMeter } from './LevelMeter';
import { LocationStatus } from './LocationStatus';
import { PhotoStrip } from './PhotoStrip';
import { getDraftKey, useLinkDefectMutation } from './queries';
import { RecordingTimer } from './RecordingTimer';
import { RepairNotice } from './RepairNotice';
import { useCaptureProblem } from './useCaptureProblem';
import { useDraftClosing } from './useDraftClosing';
import { usePhotoPicking } from './usePhotoPicking';
import { useRecording } from './useRecording';

export type OpeningAction = 'record' | 'camera' | 'none';

interface DraftEditorProps {
  projectId: string;
  draft: DraftContent;
  openingAction: OpeningAction;
  /** The defect whose "after" photo the user came to take. */
  defectId?: string;
}

export function DraftEditor({
  projectId,
  draft,
  openingAction,
  defectId,
}: DraftEditorProps): ReactNode {
  const { capture } = useAccount();
  const problems = useCaptureProblem();
  const recording = useRecording(projectId, problems);
  const picking = usePhotoPicking(
    {
      photoCount: draft.photos.length,
      addPickedPhotos: (pick) => capture.pickPhotos(projectId, pick),
      queryKey: getDraftKey(projectId),
    },
    problems,
  );
  const hasMedia = recording.isRecording || hasDraftMedia(draft);
  const hasOnlyPhotos = draft.clips.length === 0 && draft.photos.length > 0;
  // An idle meter would push the clips and photos out of view on a small phone.
  const isIdleMeterHidden = useIsCompactHeight() ? hasMedia : hasOnlyPhotos;
  const closing = useDraftClosing(projectId, hasMedia, problems);
  const linkDefect = useLinkDefectMutation(projectId);
  const [recoveredDraftTime] = useState(hasMedia ? draft.recordedAt : null);
  const isRecovered = hasMedia && recoveredDraftTime === draft.recordedAt;
  const isLinkRefused =
    isRecovered && defectId !== undefined && defectId !== draft.repairedDefectId;

  // A recovered draft may be days old, so nothing is added to it unasked.
  const runOpeningAction = useEffectEvent(() => {
    if (isRecovered) return;
    if (defectId !== undefined) linkDefect.mutate(defectId);
    if (openingAction === 'record') recording.start();
    if (openingAction === 'camera') picking.addPhotos('camera');
  });
  useEffect(() => runOpeningAction(), []);

  // On a small phone the notice may have been scrolled out of view.
  const scrollRef = useRef<ScrollView>(null);
  const noticeCause = problems.problem ?? recording.automaticStopReason;
  useEffect(() => {
    if (noticeCause) scrollRef.current?.scrollTo({ y: 0 });
  }, [noticeCause]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <LanguageSelectors projectId={projectId} languages={draft} />
        <RepairNotice
          projectId={projectId}
          linkedDefectId={draft.repairedDefectId}
          isLinkRefused={isLinkRefused}
        />
        <CaptureNotice
          problem={problems.problem}
          recording={recording}
          recoveredDraft={isRecovered && !isLinkRefused ? draft : null}
        />
        <View style={styles.status}>
          <RecordingTimer recording={recording} clips={draft.clips} />
          <LocationStatus projectId={projectId} location={hasMedia ? draft.location : null} />
          {(recording.isRecording || !isIdleMeterHidden) && (
            <LevelMeter isRecording={recording.isRecording} lastClip={draft.clips.at(-1)} />
          )}
        </View>
        {draft.clips.length > 0 && (
          <ClipStrip projectId={projectId} clips={draft.clips} canPlay={!recording.isRecording} />
        )}
        <PhotoStrip
          projectId={projectId}
          photos={draft.photos}
          isAdding={picking.isAdding}
          onOpenLibrary={() => picking.addPhotos('library')}
        />
      </ScrollView>
      <DetailChips projectId={projectId} details={draft} />
      <CaptureControls
        recording={recording}
        hasClips={draft.clips.length > 0}
        canSave={hasMedia}
        isSaving={closing.isSaving}
        onTakePhoto={() => picking.addPhotos('camera')}
        onSave={closing.save}
      />
      {picking.isCameraDenied && <CameraDeniedDialog onClose={picking.dismissCameraDenial} />}
      {closing.isConfirming && (
        <LeaveDialog onSave={closing.save} onDiscard={closing.discard} onCancel={closing.stay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  status: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.xs },
});

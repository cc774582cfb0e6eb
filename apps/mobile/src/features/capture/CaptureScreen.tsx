import { isDraftStale } from '@sitelog/core';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useServices } from '../../shell/servicesContext';
import { useToday } from '../../shell/useToday';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ForcedDarkTheme } from '../../ui/theme';
import { useProjectQuery } from '../projects/queries';
import { usePreferencesQuery } from '../settings/queries';
import { DraftEditor, type OpeningAction } from './DraftEditor';
import { useDraftQuery, useMicrophoneStatusQuery } from './queries';
import { StaleDraft } from './StaleDraft';
import { useCaptureState } from './useCaptureState';

interface CaptureScreenProps {
  projectId: string;
  startsWithCamera: boolean;
  defectId?: string;
}

export function CaptureScreen({
  projectId,
  startsWithCamera,
  defectId,
}: CaptureScreenProps): ReactNode {
  const project = useProjectQuery(projectId).data;
  const draft = useDraftQuery(projectId).data;
  const preferences = usePreferencesQuery().data;
  const microphoneStatus = useMicrophoneStatusQuery().data;
  const { clock } = useServices();
  const today = useToday();
  const isRecording = useCaptureState((state) => state.recordingProjectId === projectId);
  const isStale = draft && !isRecording && isDraftStale(draft, today, clock.getTimeMs());
  const isLoaded = project && draft && preferences && microphoneStatus;

  if (project === null) return <NotFoundScreen />;

  function getOpeningAction(): OpeningAction {
    if (startsWithCamera) return 'camera';
    return preferences?.recordsOnOpen && microphoneStatus === 'granted' ? 'record' : 'none';
  }

  return (
    <ForcedDarkTheme>
      <Screen>
        <ScreenHeader exit="close" title={project?.name} />
        {isStale && <StaleDraft projectId={projectId} draft={draft} />}
        {isLoaded && !isStale && (
          <DraftEditor
            projectId={projectId}
            draft={draft}
            defectId={defectId}
            openingAction={getOpeningAction()}
          />
        )}
      </Screen>
    </ForcedDarkTheme>
  );
}

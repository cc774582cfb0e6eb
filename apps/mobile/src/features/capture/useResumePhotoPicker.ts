import type { PickedPhoto } from '@sitelog/core';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount, useServices } from '../../shell/servicesContext';

/** Returns to the draft or entry, with its photo, after Android destroyed the app behind a picker. */
export function useResumePhotoPicker(): void {
  const { capture } = useAccount();
  const { photoPicker, reportError } = useServices();

  useEffect(() => {
    async function resumePicker(): Promise<void> {
      const takePhotos = (): Promise<PickedPhoto[]> => photoPicker.takePendingPhotos();
      const projectId = await capture.resumePickPhotos(takePhotos);
      if (projectId !== null) router.navigate(`/projects/${projectId}/capture`);
      const entryId = await capture.entryPhotos.resumePickPhotos(takePhotos);
      if (entryId !== null) router.navigate(`/entries/${entryId}`);
    }
    resumePicker().catch(reportError);
  }, [capture, photoPicker, reportError]);
}

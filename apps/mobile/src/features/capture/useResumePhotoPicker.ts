import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount, useServices } from '../../shell/servicesContext';

/** Reopens Capture, with the new photo, after Android destroyed the app behind the camera. */
export function useResumePhotoPicker(): void {
  const { capture } = useAccount();
  const { photoPicker, reportError } = useServices();

  useEffect(() => {
    capture
      .resumePickPhotos(() => photoPicker.takePendingPhotos())
      .then((projectId) => {
        if (projectId === null) return;
        router.navigate({ pathname: '/projects/[projectId]/capture', params: { projectId } });
      })
      .catch(reportError);
  }, [capture, photoPicker, reportError]);
}

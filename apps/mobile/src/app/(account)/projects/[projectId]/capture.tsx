import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureScreen } from '../../../../features/capture/CaptureScreen';

export default function CaptureRoute(): ReactNode {
  const { projectId, start, defectId } = useLocalSearchParams<{
    projectId: string;
    start?: string;
    defectId?: string;
  }>();
  return (
    <CaptureScreen
      projectId={projectId}
      startsWithCamera={start === 'camera'}
      defectId={defectId}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureScreen } from '../../../../features/capture/CaptureScreen';

export default function CaptureRoute(): ReactNode {
  const { projectId, start } = useLocalSearchParams<{ projectId: string; start?: string }>();
  return <CaptureScreen projectId={projectId} startsWithCamera={start === 'camera'} />;
}

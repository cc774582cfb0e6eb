import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnnotateScreen } from '../../features/annotate/AnnotateScreen';

export default function AnnotateRoute(): ReactNode {
  const { photoId = '' } = useLocalSearchParams<{ photoId?: string }>();
  return <AnnotateScreen photoId={photoId} />;
}

import type { ReactNode } from 'react';

import { Screen, ScreenBody } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenSkeleton } from '../ui/Skeleton';

/** Stands in for a screen while its row is read. `cardHeights` sketch what will appear. */
export function LoadingScreen({ cardHeights }: { cardHeights: number[] }): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenSkeleton cardHeights={cardHeights} />
      </ScreenBody>
    </Screen>
  );
}

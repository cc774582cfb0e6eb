import type { ReactNode } from 'react';

import { ListGroup } from './Card';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** iOS refuses to present a dialog, camera or share sheet while this one is being dismissed. */
const DISMISSAL_DELAY_MS = 80;

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDanger?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu. It calls `onClose` before the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    setTimeout(action.onPress, DISMISSAL_DELAY_MS);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            accessory="none"
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

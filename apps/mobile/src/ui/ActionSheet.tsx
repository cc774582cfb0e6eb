import { useEffect, useRef, type ReactNode } from 'react';

import { ListGroup } from './Card';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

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
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu. The chosen action runs once `onClose` has unmounted it, so it can open anything. */
export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps): ReactNode {
  const chosenActionRef = useRef<SheetAction>(null);
  useEffect(() => () => chosenActionRef.current?.onPress(), []);

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action;
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow key={index} {...action} accessory="none" onPress={() => chooseAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

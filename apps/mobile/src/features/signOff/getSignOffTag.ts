import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';

import type { TagProps } from '../../ui/Tag';

export function getSignOffTag(t: TFunction, state: 'signed' | 'changed'): TagProps {
  const label = t(`signOff.state.${state}`);
  return state === 'signed'
    ? { label, icon: Check, tone: 'success' }
    : { label, icon: Pencil, tone: 'warning' };
}

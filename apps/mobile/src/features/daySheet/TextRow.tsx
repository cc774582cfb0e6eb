import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/ListRow';

interface TextRowProps {
  text: string | null;
  addLabel: string;
  onPress(): void;
}

export function TextRow({ text, addLabel, onPress }: TextRowProps): ReactNode {
  return text === null ? (
    <ListRow icon={Plus} title={addLabel} isStrong accessory="none" onPress={onPress} />
  ) : (
    <ListRow title={text} onPress={onPress} />
  );
}

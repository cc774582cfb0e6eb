import type { EntryView } from '@sitelog/core';
import type { Category, Entry } from '@sitelog/protocol';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';

import type { TagProps } from '../../ui/Tag';

/** The most used come first, because a row of chips shows about four without scrolling. */
export const CATEGORIES: readonly Category[] = [
  'defect',
  'progress',
  'delay',
  'safety',
  'delivery',
  'inspection',
  'instruction',
  'visitor',
];

const CATEGORY_STYLES: Record<Category, Omit<TagProps, 'label'>> = {
  defect: { icon: Flag, tone: 'danger' },
  progress: { icon: TrendingUp, tone: 'success' },
  delay: { icon: Clock, tone: 'warning' },
  safety: { icon: TriangleAlert, tone: 'warning' },
  delivery: { icon: Truck, tone: 'info' },
  inspection: { icon: ClipboardCheck, tone: 'info' },
  instruction: { icon: Megaphone, tone: 'info' },
  visitor: { icon: UserRound, tone: 'neutral' },
};

/** Returns the icon, tone and name of the category itself, without any entry's details. */
export function getPlainCategoryTag(t: TFunction, category: Category): TagProps {
  return { ...CATEGORY_STYLES[category], label: t(`details.categories.${category}`) };
}

/** Returns `45 min`, `2 h` or `1 h 30 min`. Never days, since a working day has no fixed length. */
export function formatDelay(t: TFunction, delayMin: number): string {
  const [hours, minutes] = [Math.floor(delayMin / 60), delayMin % 60];
  if (hours === 0) return t('details.duration.minutes', { minutes });
  if (minutes === 0) return t('details.duration.hours', { hours });
  return t('details.duration.hoursAndMinutes', { hours, minutes });
}

/** Returns `Defect 12`, or `Defect` while the number is pending. */
export function getDefectName(t: TFunction, defectNumber: number | null): string {
  return defectNumber === null
    ? t('details.categories.defect')
    : t('defects.numbered', { number: defectNumber });
}

export function getCategoryTag(
  t: TFunction,
  entry: Pick<Entry, 'category' | 'delayMin' | 'defectNumber' | 'defectClosedAt'>,
): TagProps | null {
  const { category, delayMin, defectNumber, defectClosedAt } = entry;
  if (category === null) return null;
  const tag = getPlainCategoryTag(t, category);

  if (category === 'delay' && delayMin !== null) {
    return {
      ...tag,
      label: t('details.delay.withDuration', { duration: formatDelay(t, delayMin) }),
    };
  }
  if (category !== 'defect') return tag;
  const name = getDefectName(t, defectNumber);
  return defectClosedAt === null
    ? { ...tag, label: name }
    : { icon: CircleCheck, tone: 'success', label: t('defects.withStatus.closed', { name }) };
}

/** Returns the tag of an "after" entry, which names its defect, and null for any other entry. */
export function getRepairTag(
  t: TFunction,
  { repairedDefect }: Pick<EntryView, 'repairedDefect'>,
): TagProps | null {
  if (repairedDefect === null) return null;
  const number = repairedDefect.defectNumber;
  const label =
    number === null ? t('defects.repair.ofUnnumbered') : t('defects.repair.ofNumbered', { number });
  return { icon: Wrench, tone: 'success', label };
}

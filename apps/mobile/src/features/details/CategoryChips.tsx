import type { Category } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip';
import { CATEGORIES, getPlainCategoryTag } from './categoryTags';

interface CategoryChipsProps {
  value: Category | null;
  /** A tap on the selected category gives null. */
  onChange(category: Category | null): void;
}

/** Goes inside a `ChipRow`. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  // The saved category starts in view, and no chip moves under the finger afterwards.
  const [categories] = useState(() => [...new Set(value ? [value, ...CATEGORIES] : CATEGORIES)]);

  return categories.map((category) => {
    const { label, icon } = getPlainCategoryTag(t, category);
    const isSelected = category === value;
    return (
      <Chip
        key={category}
        label={label}
        icon={isSelected ? icon : undefined}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? null : category)}
      />
    );
  });
}

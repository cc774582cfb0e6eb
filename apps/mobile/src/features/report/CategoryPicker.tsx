import type { CategoryOption } from '@sitelog/core';
import type { TFunction } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import type { IconComponent } from '../../ui/Icon';
import { OptionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CATEGORIES, getPlainCategoryTag } from '../details/categoryTags';

const OPTIONS: CategoryOption[] = [...CATEGORIES, 'uncategorized'];

function describeOption(
  t: TFunction,
  option: CategoryOption,
): { label: string; icon: IconComponent } {
  return option === 'uncategorized'
    ? { label: t('report.categories.uncategorized'), icon: CircleDashed }
    : getPlainCategoryTag(t, option);
}

/** Names the shorter side of the choice, which carries over to the next report. */
export function describeCategories(t: TFunction, excludedCategories: CategoryOption[]): string {
  const includedCategories = OPTIONS.filter((option) => !excludedCategories.includes(option));
  if (excludedCategories.length === 0) return t('report.categories.all');
  if (includedCategories.length === 0) return t('report.categories.none');
  const joinNames = (options: CategoryOption[]): string =>
    options.map((option) => describeOption(t, option).label).join(' · ');
  return excludedCategories.length < includedCategories.length
    ? t('report.categories.allExcept', { names: joinNames(excludedCategories) })
    : t('report.categories.only', { names: joinNames(includedCategories) });
}

interface CategoryPickerProps {
  excludedCategories: CategoryOption[];
  onChange(excludedCategories: CategoryOption[]): void;
  onClose(): void;
}

export function CategoryPicker({
  excludedCategories,
  onChange,
  onClose,
}: CategoryPickerProps): ReactNode {
  const { t } = useTranslation();

  function toggleOption(toggledOption: CategoryOption): void {
    onChange(
      OPTIONS.filter(
        (option) => excludedCategories.includes(option) !== (option === toggledOption),
      ),
    );
  }

  return (
    <Sheet
      title={t('report.categories.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text variant="secondary">{t('report.categories.hint')}</Text>
      <ChipRow>
        <Chip label={t('report.entries.selectAll')} onPress={() => onChange([])} />
        <Chip label={t('report.entries.selectNone')} onPress={() => onChange(OPTIONS)} />
      </ChipRow>
      <ListGroup>
        {OPTIONS.map((option) => {
          const { label, icon } = describeOption(t, option);
          return (
            <OptionRow
              key={option}
              role="checkbox"
              icon={icon}
              title={label}
              isChecked={!excludedCategories.includes(option)}
              onPress={() => toggleOption(option)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

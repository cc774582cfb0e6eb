import type { Equipment } from '@sitelog/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { EquipmentSheet } from './EquipmentSheet';
import type { DayPage } from './queries';
import { useDayFormatters } from './useDayFormatters';

export function EquipmentSection({ day, sheet }: Pick<DayPage, 'day' | 'sheet'>): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useDayFormatters();
  const [form, setForm] = useState<{ equipment: Equipment | null } | null>(null);

  function describeHours({ workingHours, idleHours }: Equipment): string {
    return [
      workingHours !== null &&
        t('daySheet.equipment.working', { hours: formatHours(workingHours) }),
      idleHours !== null && t('daySheet.equipment.idle', { hours: formatHours(idleHours) }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <ListGroup title={t('daySheet.equipment.title')}>
        {sheet.equipment.map((equipment) => (
          <ListRow
            key={equipment.id}
            title={equipment.name}
            subtitle={describeHours(equipment)}
            isStrong
            onPress={() => setForm({ equipment })}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('daySheet.equipment.add')}
          isStrong
          accessory="none"
          onPress={() => setForm({ equipment: null })}
        />
      </ListGroup>
      {form && (
        <EquipmentSheet day={day} equipment={form.equipment} onClose={() => setForm(null)} />
      )}
    </>
  );
}

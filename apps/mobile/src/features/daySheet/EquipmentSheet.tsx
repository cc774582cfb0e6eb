import { zodResolver } from '@hookform/resolvers/zod';
import { parseHours, type Day } from '@sitelog/core';
import { equipmentSchema, MAX_LINE_LENGTH, type Equipment } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldPair } from '../../ui/FieldPair';
import { createNumberField } from './createNumberField';
import { useSaveEquipmentMutation, useSuggestionsQuery } from './queries';
import { HoursField, NameField } from './RowFormFields';
import { RowFormSheet } from './RowFormSheet';
import { useDayFormatters } from './useDayFormatters';

const formSchema = z.object({
  name: equipmentSchema.shape.name,
  workingHours: createNumberField(parseHours, equipmentSchema.shape.workingHours),
  idleHours: createNumberField(parseHours, equipmentSchema.shape.idleHours),
});

interface EquipmentSheetProps {
  day: Day;
  /** Null adds a piece of equipment. */
  equipment: Equipment | null;
  onClose(): void;
}

export function EquipmentSheet({ day, equipment, onClose }: EquipmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useDayFormatters();
  const earlierNames = useSuggestionsQuery(day.projectId).data?.equipmentNames ?? [];
  const saveEquipment = useSaveEquipmentMutation(day);
  const defaultValues = {
    name: equipment?.name ?? '',
    workingHours: formatHours(equipment?.workingHours ?? null),
    idleHours: formatHours(equipment?.idleHours ?? null),
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit((fields) => {
    const edited = equipment && { id: equipment.id, fields: formSchema.parse(defaultValues) };
    saveEquipment.mutate({ fields, edited }, { onSuccess: onClose });
  });

  return (
    <RowFormSheet
      kind="equipment"
      row={equipment}
      formState={{ isDirty, isSubmitting }}
      saveState={saveEquipment}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <NameField
        control={control}
        name="name"
        label={t('daySheet.equipment.name')}
        placeholder={t('daySheet.equipment.namePlaceholder')}
        invalidMessage={t('daySheet.equipment.nameInvalid', { max: MAX_LINE_LENGTH })}
        suggestions={earlierNames}
        autoFocus={!equipment}
      />
      <FieldPair>
        <HoursField
          control={control}
          name="workingHours"
          label={t('daySheet.equipment.workingHours')}
        />
        <HoursField control={control} name="idleHours" label={t('daySheet.equipment.idleHours')} />
      </FieldPair>
    </RowFormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { delayDurationSchema, toDurationTexts } from '@sitelog/core';
import { entryDetailsSchema, MAX_DELAY_MIN, MAX_LINE_LENGTH, type Entry } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { FieldPair } from '../../ui/FieldPair';
import { createOptionalField } from '../../ui/formFields';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { FormField } from '../../ui/TextField';
import { formatDelay } from './categoryTags';
import { useUpdateDetailsMutation } from './queries';

const QUICK_DURATIONS_MIN = [15, 30, 60, 120, 240, 480];

const formSchema = z.object({
  delayMin: delayDurationSchema,
  delayCause: createOptionalField(entryDetailsSchema.shape.delayCause),
});

export function DelaySheet({ entry, onClose }: { entry: Entry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const updateDetails = useUpdateDetailsMutation(entry.id, { showsOwnError: true });
  const [initialEntry] = useState(entry);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      delayMin: toDurationTexts(entry.delayMin),
      delayCause: entry.delayCause ?? '',
    },
  });
  const typedDelayMin = delayDurationSchema.safeParse(useWatch({ control, name: 'delayMin' })).data;

  // An untouched field is left out, because another phone may have changed it meanwhile.
  const submitForm = handleSubmit(({ delayMin, delayCause }) => {
    const changes = {
      ...(delayMin !== initialEntry.delayMin && { delayMin }),
      ...(delayCause !== initialEntry.delayCause && { delayCause }),
    };
    updateDetails.mutate(changes, { onSuccess: onClose });
  });

  function renderDurationField(part: 'hours' | 'minutes'): ReactNode {
    return (
      <FormField
        control={control}
        name={`delayMin.${part}`}
        label={t(`details.delay.${part}`)}
        placeholder="0"
        invalidMessage={t(`details.delay.${part}Invalid`, { max: MAX_DELAY_MIN / 60 })}
        inputMode="decimal"
      />
    );
  }

  return (
    <Sheet
      title={t('details.categories.delay')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateDetails.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <SaveErrorNotice error={updateDetails.error} />
      <ChipRow>
        {QUICK_DURATIONS_MIN.map((delayMin) => (
          <Chip
            key={delayMin}
            label={formatDelay(t, delayMin)}
            isSelected={delayMin === typedDelayMin}
            onPress={() =>
              setValue('delayMin', toDurationTexts(delayMin), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
      <ListGroup>
        <FieldPair>
          {renderDurationField('hours')}
          {renderDurationField('minutes')}
        </FieldPair>
        <FormField
          control={control}
          name="delayCause"
          label={t('details.delay.cause')}
          placeholder={t('details.delay.causePlaceholder')}
          invalidMessage={t('common.errors.tooLong', { max: MAX_LINE_LENGTH })}
          multiline
        />
      </ListGroup>
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { parseHours, parseNumber, type Day } from '@sitelog/core';
import { crewSchema, MAX_CREW_SIZE, MAX_LINE_LENGTH, type Crew } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldPair } from '../../ui/FieldPair';
import { createOptionalField } from '../../ui/formFields';
import { FormField } from '../../ui/TextField';
import { createNumberField } from './createNumberField';
import { useSaveCrewMutation, useSuggestionsQuery } from './queries';
import { HoursField, NameField } from './RowFormFields';
import { RowFormSheet } from './RowFormSheet';
import { useDayFormatters } from './useDayFormatters';

const formSchema = z.object({
  company: crewSchema.shape.company,
  trade: createOptionalField(crewSchema.shape.trade),
  peopleCount: createNumberField(parseNumber, crewSchema.shape.peopleCount),
  hours: createNumberField(parseHours, crewSchema.shape.hours),
});

interface CrewSheetProps {
  day: Day;
  /** Null adds a crew. */
  crew: Crew | null;
  onClose(): void;
}

export function CrewSheet({ day, crew, onClose }: CrewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useDayFormatters();
  const earlierCrews = useSuggestionsQuery(day.projectId).data?.crews ?? [];
  const saveCrew = useSaveCrewMutation(day);
  const defaultValues = {
    company: crew?.company ?? '',
    trade: crew?.trade ?? '',
    peopleCount: String(crew?.peopleCount ?? 1),
    hours: formatHours(crew?.hours ?? null),
  };
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit((fields) => {
    const edited = crew && { id: crew.id, fields: formSchema.parse(defaultValues) };
    saveCrew.mutate({ fields, edited }, { onSuccess: onClose });
  });

  function fillInTrade(company: string): void {
    const trade = earlierCrews.find((earlier) => earlier.company === company)?.trade;
    if (trade && getValues('trade') === '') setValue('trade', trade, { shouldDirty: true });
  }

  return (
    <RowFormSheet
      kind="crews"
      row={crew && { id: crew.id, name: crew.company }}
      formState={{ isDirty, isSubmitting }}
      saveState={saveCrew}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <NameField
        control={control}
        name="company"
        label={t('daySheet.crews.company')}
        placeholder={t('daySheet.crews.companyPlaceholder')}
        invalidMessage={t('daySheet.crews.companyInvalid', { max: MAX_LINE_LENGTH })}
        suggestions={earlierCrews.map((earlier) => earlier.company)}
        onSuggestionPress={fillInTrade}
        autoCapitalize="words"
        autoFocus={!crew}
      />
      <NameField
        control={control}
        name="trade"
        label={t('daySheet.crews.trade')}
        placeholder={t('daySheet.optional')}
        invalidMessage={t('common.errors.tooLong', { max: MAX_LINE_LENGTH })}
        suggestions={earlierCrews.map((earlier) => earlier.trade)}
      />
      <FieldPair>
        <FormField
          control={control}
          name="peopleCount"
          label={t('daySheet.crews.people')}
          invalidMessage={t('daySheet.crews.peopleInvalid', { max: MAX_CREW_SIZE })}
          inputMode="numeric"
          selectTextOnFocus
        />
        <HoursField control={control} name="hours" label={t('daySheet.crews.hours')} />
      </FieldPair>
    </RowFormSheet>
  );
}

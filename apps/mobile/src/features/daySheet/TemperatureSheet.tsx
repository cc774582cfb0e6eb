import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertFromCelsius,
  convertToCelsius,
  normalizeNumberText,
  parseNumber,
  type Day,
  type TemperatureUnit,
} from '@sitelog/core';
import { daySheetSchema } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { FormField } from '../../ui/TextField';
import { createNumberField } from './createNumberField';
import { useUpdateDaySheetMutation } from './queries';
import { useDayFormatters } from './useDayFormatters';

const temperatureSchema = daySheetSchema.shape.temperatureC;

function parseTemperature(text: string, unit: TemperatureUnit): number | null {
  const degrees = parseNumber(text);
  return degrees === null ? null : convertToCelsius(degrees, unit);
}

interface TemperatureSheetProps {
  day: Day;
  temperatureC: number | null;
  onClose(): void;
}

export function TemperatureSheet({ day, temperatureC, onClose }: TemperatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { temperatureUnit: unit } = useDayFormatters();
  const updateSheet = useUpdateDaySheetMutation(day, { showsOwnError: true });
  const formatDegrees = (value: number | null): string =>
    value === null ? '' : formatNumber(convertFromCelsius(value, unit), 1);

  const field = createNumberField((text) => parseTemperature(text, unit), temperatureSchema);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ temperatureC: field })),
    defaultValues: { temperatureC: formatDegrees(temperatureC) },
  });
  const { isDirty, isSubmitting } = formState;
  const text = useWatch({ control, name: 'temperatureC' });
  const submitForm = handleSubmit((fields) =>
    isDirty ? updateSheet.mutate(fields, { onSuccess: onClose }) : onClose(),
  );

  /** The decimal keypad of iOS has no minus key. */
  function setBelowZero(isBelowZero: boolean): void {
    const digits = text.replace(/^[^\p{Nd}.,]+/u, '');
    setValue('temperatureC', isBelowZero ? `-${digits}` : digits, { shouldDirty: true });
  }

  return (
    <Sheet
      title={t('daySheet.temperature.title')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateSheet.isPending || isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <SaveErrorNotice error={updateSheet.error} />
      <ListGroup>
        <FormField
          control={control}
          name="temperatureC"
          label={t(`daySheet.temperature.label.${unit}`)}
          invalidMessage={t('daySheet.temperature.invalid', {
            min: formatDegrees(temperatureSchema.unwrap().minValue),
            max: formatDegrees(temperatureSchema.unwrap().maxValue),
          })}
          inputMode="decimal"
          autoFocus
          onSubmitEditing={() => void submitForm()}
        />
        <SwitchRow
          title={t('daySheet.temperature.belowZero')}
          isOn={normalizeNumberText(text).startsWith('-')}
          onChange={setBelowZero}
        />
      </ListGroup>
    </Sheet>
  );
}

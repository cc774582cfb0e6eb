import { filterNameSuggestions } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Chip, ChipRow } from '../../ui/Chip';
import { FormField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';
import { useDayFormatters } from './useDayFormatters';

const EXAMPLE_HOURS = 7.5;

interface FieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

interface NameFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  invalidMessage: string;
  /** The project's earlier names, most recent first. */
  suggestions: (string | null)[];
  onSuggestionPress?(suggestion: string): void;
}

export function NameField<Values extends FieldValues, Output>({
  suggestions,
  onSuggestionPress,
  ...props
}: NameFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const matches = filterNameSuggestions(suggestions, field.value);
  return (
    <View>
      <FormField autoCorrect={false} {...props} />
      {matches.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {matches.map((match) => (
              <Chip
                key={match}
                label={match}
                fill="fill"
                onPress={() => {
                  field.onChange(match);
                  onSuggestionPress?.(match);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

export function HoursField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useDayFormatters();
  return (
    <FormField
      placeholder={t('daySheet.optional')}
      invalidMessage={t('daySheet.hoursInvalid', { example: formatHours(EXAMPLE_HOURS) })}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

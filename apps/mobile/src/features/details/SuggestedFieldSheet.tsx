import { zodResolver } from '@hookform/resolvers/zod';
import { filterNameSuggestions } from '@sitelog/core';
import { lineSchema, MAX_LINE_LENGTH } from '@sitelog/protocol';
import type { UseMutationResult } from '@tanstack/react-query';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { createOptionalField } from '../../ui/formFields';
import { ListRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { FormField } from '../../ui/TextField';
import { useSuggestionsQuery, type SuggestedField } from './queries';

const formSchema = z.object({ text: createOptionalField(lineSchema.nullable()) });

export const SUGGESTED_FIELDS = {
  siteLocation: { icon: Signpost, textKey: 'details.siteLocation', autoCapitalize: 'sentences' },
  defectCompany: { icon: HardHat, textKey: 'defects.company', autoCapitalize: 'words' },
} as const;

interface SuggestedFieldSheetProps {
  projectId: string;
  field: SuggestedField;
  initialValue: string | null;
  mutation: Pick<
    UseMutationResult<void, Error, Partial<Record<SuggestedField, string | null>>>,
    'mutate' | 'isPending' | 'error' | 'reset'
  >;
  onClose(): void;
}

/** Edits one line of text. A tap on a value that the project has used saves it at once. */
export function SuggestedFieldSheet(props: SuggestedFieldSheetProps): ReactNode {
  const { projectId, field, initialValue, mutation } = props;
  const { t } = useTranslation();
  const { textKey, autoCapitalize } = SUGGESTED_FIELDS[field];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialValue ?? '' },
  });
  const { isDirty } = formState;
  const typedText = useWatch({ control, name: 'text' });
  const usedValues = useSuggestionsQuery(projectId, field).data ?? [];
  const suggestions = filterNameSuggestions(usedValues, isDirty ? typedText : '').filter(
    (value) => value !== typedText,
  );

  function closeSheet(): void {
    mutation.reset();
    props.onClose();
  }

  function saveValue(value: string | null): void {
    mutation.mutate({ [field]: value }, { onSuccess: closeSheet });
  }
  const submitForm = handleSubmit(({ text }) => (isDirty ? saveValue(text) : closeSheet()));

  return (
    <Sheet
      title={t(`${textKey}.title`)}
      hasUnsavedChanges={isDirty}
      isTall={usedValues.length > 0}
      onClose={closeSheet}
      footer={
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <SaveErrorNotice error={mutation.error} />
      <ListGroup>
        <FormField
          control={control}
          name="text"
          label={t(`${textKey}.label`)}
          placeholder={t(`${textKey}.placeholder`)}
          invalidMessage={t('common.errors.tooLong', { max: MAX_LINE_LENGTH })}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
          autoFocus
          onSubmitEditing={() => void submitForm()}
        />
      </ListGroup>
      {suggestions.length > 0 && (
        <ListGroup title={t('details.suggestions')}>
          {suggestions.map((value) => (
            <ListRow key={value} title={value} accessory="none" onPress={() => saveValue(value)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ProjectDetails } from '@sitelog/core';
import {
  MAX_LINE_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_VOCABULARY_LENGTH,
  projectSchema,
} from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { createOptionalField } from '../../ui/formFields';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { FormField } from '../../ui/TextField';

const formSchema = z.object({
  name: projectSchema.shape.name,
  client: createOptionalField(projectSchema.shape.client),
  siteLabel: createOptionalField(projectSchema.shape.siteLabel),
  vocabulary: createOptionalField(projectSchema.shape.vocabulary),
});

interface ProjectFormSheetProps {
  title: string;
  submitLabel: string;
  initialDetails?: ProjectDetails;
  isSaving: boolean;
  error: Error | null;
  onSubmit(details: ProjectDetails): void;
  onClose(): void;
}

export function ProjectFormSheet(props: ProjectFormSheetProps): ReactNode {
  const { title, submitLabel, initialDetails, isSaving, error, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: initialDetails?.name ?? '',
      client: initialDetails?.client ?? '',
      siteLabel: initialDetails?.siteLabel ?? '',
      vocabulary: initialDetails?.vocabulary ?? '',
    },
  });
  const submitForm = handleSubmit((details) => onSubmit(details));

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSaving || formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <SaveErrorNotice error={error} />
      <ListGroup>
        <FormField
          control={control}
          name="name"
          label={t('projects.form.name')}
          placeholder={t('projects.form.namePlaceholder')}
          invalidMessage={t('projects.form.nameInvalid', { max: MAX_PROJECT_NAME_LENGTH })}
          autoCapitalize="words"
          autoFocus={!initialDetails}
        />
        {(['client', 'siteLabel'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`projects.form.${name}`)}
            placeholder={t('projects.form.optional')}
            invalidMessage={t('common.errors.tooLong', { max: MAX_LINE_LENGTH })}
            autoCapitalize="words"
          />
        ))}
      </ListGroup>
      <ListGroup footer={t('projects.form.vocabularyHint')}>
        <FormField
          control={control}
          name="vocabulary"
          label={t('projects.form.vocabulary')}
          placeholder={t('projects.form.vocabularyPlaceholder')}
          invalidMessage={t('common.errors.tooLong', { max: MAX_VOCABULARY_LENGTH })}
          autoCorrect={false}
          multiline
        />
      </ListGroup>
    </Sheet>
  );
}

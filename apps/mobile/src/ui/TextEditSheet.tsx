import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { ListGroup } from './Card';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextEditSheetProps {
  title: string;
  label: string;
  placeholder?: string;
  hint?: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
  mutation: UseMutationResult<void, Error, string>;
  onClose(): void;
}

/** Edits one text, and closes once `mutation` has saved it. */
export function TextEditSheet(props: TextEditSheetProps): ReactNode {
  const { title, label, placeholder, hint, maxLength, isMultiline, mutation, onClose } = props;
  const { t } = useTranslation();
  const [initialText] = useState(props.initialText);
  const [text, setText] = useState(initialText);
  const isChanged = text.trim() !== initialText.trim();
  // The input's own maxLength would cut pasted text without a word.
  const isTooLong = text.trim().length > maxLength;

  function saveText(): void {
    if (!isChanged) onClose();
    else if (!isTooLong) mutation.mutate(text, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={mutation.isPending} onPress={saveText} />}
    >
      <SaveErrorNotice error={mutation.error} />
      <ListGroup footer={hint}>
        <TextField
          label={label}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          error={isTooLong ? t('common.errors.tooLong', { max: maxLength }) : undefined}
          autoFocus
          multiline={isMultiline}
          onSubmitEditing={isMultiline ? undefined : saveText}
          style={isMultiline && styles.multiline}
        />
      </ListGroup>
    </Sheet>
  );
}

// The input scrolls by itself above this height, which keeps the caret clear of the keyboard.
const styles = StyleSheet.create({ multiline: { height: 192 } });

import { MAX_LINE_LENGTH, normalizeText } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

interface LabelSheetProps {
  /** Empty for a new label. */
  initialText: string;
  /** Empty text removes the label, and null leaves it as it was. */
  onClose(text: string | null): void;
}

export function LabelSheet({ initialText, onClose }: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const isNew = initialText === '';
  const { length } = normalizeText(text);
  // The input's own maxLength would cut pasted text without a word.
  const isTooLong = length > MAX_LINE_LENGTH;
  const isValid = length > 0 && !isTooLong;

  function submitText(): void {
    if (isValid) onClose(text);
  }

  return (
    <Sheet
      title={t(isNew ? 'annotate.label.addTitle' : 'annotate.label.editTitle')}
      hasUnsavedChanges={text !== initialText}
      onClose={() => onClose(null)}
      footer={
        <>
          <Button
            label={t(isNew ? 'annotate.label.add' : 'annotate.label.update')}
            isDisabled={!isValid}
            onPress={submitText}
          />
          {!isNew && (
            <Button
              label={t('annotate.label.remove')}
              variant="danger"
              size="medium"
              onPress={() => onClose('')}
            />
          )}
        </>
      }
    >
      <ListGroup>
        <TextField
          label={t('annotate.label.field')}
          placeholder={t('annotate.label.placeholder')}
          value={text}
          error={isTooLong ? t('common.errors.tooLong', { max: MAX_LINE_LENGTH }) : undefined}
          autoFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      </ListGroup>
    </Sheet>
  );
}

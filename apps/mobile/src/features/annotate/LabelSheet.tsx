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

  return (
    <Sheet
      title={t(isNew ? 'annotate.label.addTitle' : 'annotate.label.editTitle')}
      hasUnsavedChanges={text !== initialText}
      onClose={() => onClose(null)}
      footer={
        <>
          <Button
            label={t(isNew ? 'annotate.label.add' : 'annotate.label.update')}
            isDisabled={normalizeText(text) === ''}
            onPress={() => onClose(text)}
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
          maxLength={MAX_LINE_LENGTH}
          autoFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={() => onClose(text)}
        />
      </ListGroup>
    </Sheet>
  );
}

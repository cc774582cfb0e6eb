import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildSignaturePath,
  hasEnoughInk,
  toLocalDate,
  TYPED_SIGNATURE,
  type SignOffPreview,
} from '@sitelog/core';
import { MAX_LINE_LENGTH, MAX_SIGNED_ITEM_COUNT, signOffSchema } from '@sitelog/protocol';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { BottomBar, ScreenBody } from '../../ui/Screen';
import { FormField } from '../../ui/TextField';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import type { DayPage } from '../daySheet/queries';
import { DraftNotice } from '../diary/DraftNotice';
import { useDraftSummariesQuery } from '../diary/queries';
import { DayContents } from './DayContents';
import { useSignDayMutation } from './queries';
import { SignaturePad, type StrokeStore } from './SignaturePad';

const formSchema = signOffSchema.pick({ signerName: true });

interface SignOffFormProps extends Pick<DayPage, 'day' | 'sheet'> {
  title: ReactNode;
  preview: SignOffPreview;
  onSigned(): void;
}

export function SignOffForm({ title, day, sheet, preview, onSigned }: SignOffFormProps): ReactNode {
  const { t } = useTranslation();
  const signDay = useSignDayMutation(day);
  const [strokeStore] = useState<StrokeStore>(() => createStore(() => ({ strokes: [] })));
  const hasInk = useStore(strokeStore, (state) => hasEnoughInk(state.strokes));
  const [isTyped, setIsTyped] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { signerName: preview.signerName },
  });
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const discardDialog = useDiscardGuard(hasInk || isDirty);

  const draft = useDraftSummariesQuery().data?.find(
    ({ projectId, recordedAt, tzOffsetMin }) =>
      projectId === day.projectId && toLocalDate(recordedAt, tzOffsetMin) === day.date,
  );
  const isTooLarge = preview.itemCount > MAX_SIGNED_ITEM_COUNT;
  const isSignatureMissing = !isTyped && !hasInk;
  const padError = isSubmitted && isSignatureMissing ? t('signOff.form.signatureMissing') : '';
  useAnnouncement(padError);

  const submitForm = handleSubmit(({ signerName }) => {
    // The keyboard covers the pad.
    Keyboard.dismiss();
    if (isSignatureMissing) return;
    const signature = isTyped
      ? TYPED_SIGNATURE
      : buildSignaturePath(strokeStore.getState().strokes);
    signDay.mutate({ signerName, signature }, { onSuccess: onSigned });
  });

  return (
    <>
      <ScreenBody>
        {title}
        {draft && <DraftNotice draft={draft} title={t('signOff.contents.draftTitle')} />}
        {isTooLarge && (
          <Notice
            tone="warning"
            icon={CircleAlert}
            title={t('signOff.contents.tooManyTitle')}
            message={t('signOff.contents.tooManyMessage', { max: MAX_SIGNED_ITEM_COUNT })}
          />
        )}
        <ListGroup>
          <FormField
            control={control}
            name="signerName"
            label={t('signOff.form.name')}
            placeholder={t('signOff.form.namePlaceholder')}
            invalidMessage={t('signOff.form.nameInvalid', { max: MAX_LINE_LENGTH })}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
          />
        </ListGroup>
        <DayContents sheet={sheet} preview={preview} />
        <ListGroup>
          <SwitchRow
            title={t('signOff.form.typed')}
            subtitle={t('signOff.form.typedHint')}
            isOn={isTyped}
            onChange={setIsTyped}
          />
        </ListGroup>
      </ScreenBody>
      {!isTyped && !isTooLarge && (
        <SignaturePad store={strokeStore} error={padError || undefined} />
      )}
      <BottomBar>
        <Button
          label={t('signOff.sign')}
          icon={Signature}
          isDisabled={isTooLarge}
          isLoading={isSubmitting || signDay.isPending}
          onPress={() => void submitForm()}
        />
      </BottomBar>
      {discardDialog}
    </>
  );
}

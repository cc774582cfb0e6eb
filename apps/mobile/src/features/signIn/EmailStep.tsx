import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeRequestSchema } from '@sitelog/protocol';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { VoiceIllustration } from '../../ui/illustrations/VoiceIllustration';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { LegalLinks } from '../settings/LegalLinks';
import { useRequestCodeMutation } from './queries';
import { RequestNotice, SessionEndNotice, useHasNotice } from './SignInNotices';

const formSchema = requestCodeRequestSchema.pick({ email: true });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const illustrationWidth = Math.min(280, useWindowDimensions().height * 0.26);
  const requestCode = useRequestCodeMutation();
  const hasNotice = useHasNotice(requestCode.error);
  const isCompactHeight = useIsCompactHeight();
  // In these cases the drawing would push the field out of view.
  const isIllustrationHidden = useIsCompactWidth() || (isCompactHeight && hasNotice);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Icon icon={AudioLines} size={20} color="onAccent" />
          </View>
          <Text variant="heading">{t('signIn.appName')}</Text>
        </View>
        <View style={styles.hero}>
          {!isIllustrationHidden && <VoiceIllustration width={illustrationWidth} />}
        </View>
        <View style={styles.pitch}>
          <Text role="heading" variant="title">
            {t('signIn.title')}
          </Text>
          <Text color="secondaryText">{t('signIn.subtitle')}</Text>
        </View>
        <SessionEndNotice />
        <RequestNotice error={requestCode.error} />
        <ListGroup footer={t('signIn.emailHint')}>
          <FormField
            control={control}
            name="email"
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            invalidMessage={t('signIn.emailInvalid')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submitForm()}
          />
        </ListGroup>
        <LegalLinks />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestCode.isPending}
          onPress={() => void submitForm()}
        />
      </BottomBar>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: SPACING.lg },
  mark: { padding: 7, borderRadius: RADIUS.image, backgroundColor: colors.accent },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  pitch: { gap: SPACING.sm, marginBottom: SPACING.xs },
}));

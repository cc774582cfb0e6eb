import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { DayRoute, type DayContentProps } from '../daySheet/DayRoute';
import { useDayFormatters } from '../daySheet/useDayFormatters';
import { useSignOffPreviewQuery } from './queries';
import { SignOffForm } from './SignOffForm';
import { SignOffRecord } from './SignOffRecord';

const CARD_HEIGHTS = [64, 150];

function SignOff({ project, day, sheet, signOff }: DayContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDayFormatters();
  const preview = useSignOffPreviewQuery(day).data;
  // State, so that a sign-off that arrives from another phone does not interrupt the signer.
  const [isSigning, setIsSigning] = useState(signOff === null);
  const title = <ScreenTitle title={formatLongDate(day.date)} subtitle={project.name} />;

  if (!preview) return <LoadingScreen cardHeights={CARD_HEIGHTS} />;
  return (
    <Screen>
      {/* On iOS, a stroke towards the end of the screen would be taken for the back gesture. */}
      <Stack.Screen options={{ gestureEnabled: !isSigning }} />
      <ScreenHeader title={t('signOff.title')} />
      {signOff && !isSigning ? (
        <SignOffRecord title={title} signOff={signOff} onSignAgain={() => setIsSigning(true)} />
      ) : (
        <SignOffForm
          title={title}
          day={day}
          sheet={sheet}
          preview={preview}
          onSigned={() => setIsSigning(false)}
        />
      )}
    </Screen>
  );
}

export function SignOffScreen(): ReactNode {
  return <DayRoute Content={SignOff} cardHeights={CARD_HEIGHTS} />;
}

import { getSignOffState } from '@sitelog/core';
import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { SignOffStatus } from '../signOff/SignOffStatus';
import { CrewSection } from './CrewSection';
import { DayPager } from './DayPager';
import { DayRoute, type DayContentProps } from './DayRoute';
import { NoteSection, NoWorkSection } from './DayTextSections';
import { EquipmentSection } from './EquipmentSection';
import { useDayFormatters } from './useDayFormatters';
import { WeatherSection } from './WeatherSection';

const SIGN_OFF_LABEL_KEYS = {
  unsigned: 'signOff.open',
  signed: 'signOff.view',
  changed: 'signOff.review',
} as const;

function DaySheet({ project, day, sheet, copySource, signOff }: DayContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDayFormatters();
  const signOffState = getSignOffState(signOff);
  // Crews that stood idle on a day without work are evidence for a delay claim, so they stay.
  const showsResources = !sheet.isNoWorkDay || sheet.crews.length + sheet.equipment.length > 0;

  return (
    <Screen>
      <ScreenHeader>
        <DayPager date={day.date} />
      </ScreenHeader>
      <ScreenBody>
        <ScreenTitle
          title={formatLongDate(day.date)}
          subtitle={t('daySheet.subtitle', { project: project.name })}
        />
        {signOff && <SignOffStatus signOff={signOff} />}
        <WeatherSection day={day} sheet={sheet} />
        <NoWorkSection day={day} sheet={sheet} />
        {showsResources && <CrewSection day={day} sheet={sheet} copySource={copySource} />}
        {showsResources && <EquipmentSection day={day} sheet={sheet} />}
        <NoteSection day={day} sheet={sheet} />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t(SIGN_OFF_LABEL_KEYS[signOffState])}
          icon={Signature}
          variant={signOffState === 'signed' ? 'outline' : 'accent'}
          onPress={() => router.navigate(`/projects/${day.projectId}/days/${day.date}/sign`)}
        />
      </BottomBar>
    </Screen>
  );
}

export function DaySheetScreen(): ReactNode {
  return <DayRoute Content={DaySheet} cardHeights={[172, 56, 180]} />;
}

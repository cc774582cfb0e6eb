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
import { EquipmentSection } from './EquipmentSection';
import { NoteSection, ReplacedNoteNotice } from './NoteSection';
import { IdleResourcesNotice, NoWorkSection } from './NoWorkSection';
import { useDayFormatters } from './useDayFormatters';
import { WeatherSection } from './WeatherSection';

const SIGN_OFF_LABEL_KEYS = {
  unsigned: 'signOff.open',
  signed: 'signOff.view',
  changed: 'signOff.review',
} as const;

function DaySheet({ project, ...page }: DayContentProps): ReactNode {
  const { day, sheet, copySource, signOff } = page;
  const { t } = useTranslation();
  const { formatLongDate } = useDayFormatters();
  const signOffState = getSignOffState(signOff);
  const hasResources = sheet.crews.length + sheet.equipment.length > 0;
  const showsResources = !sheet.isNoWorkDay || hasResources;

  function openSignOff(): void {
    router.navigate(`/projects/${day.projectId}/days/${day.date}/sign`);
  }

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
        {signOff && <SignOffStatus signOff={signOff} onPress={openSignOff} />}
        <ReplacedNoteNotice {...page} />
        <WeatherSection day={day} sheet={sheet} />
        <NoWorkSection day={day} sheet={sheet} />
        {sheet.isNoWorkDay && hasResources && <IdleResourcesNotice day={day} />}
        {showsResources && <CrewSection day={day} sheet={sheet} copySource={copySource} />}
        {showsResources && <EquipmentSection day={day} sheet={sheet} />}
        <NoteSection {...page} />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t(SIGN_OFF_LABEL_KEYS[signOffState])}
          icon={Signature}
          variant={signOffState === 'signed' ? 'outline' : 'accent'}
          onPress={openSignOff}
        />
      </BottomBar>
    </Screen>
  );
}

export function DaySheetScreen(): ReactNode {
  return <DayRoute Content={DaySheet} cardHeights={[172, 56, 180]} />;
}

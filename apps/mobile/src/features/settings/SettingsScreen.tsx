import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { ListGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { LanguagePairRows } from '../languages/LanguagePairRows';
import { InterfaceLanguageRow } from './InterfaceLanguageRow';
import { LegalLinks } from './LegalLinks';
import { PlanCard } from './PlanCard';
import {
  usePreferencesQuery,
  useUpdatePreferencesMutation,
  useUpdateUserMutation,
  useUserQuery,
} from './queries';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUserQuery().data;
  const preferences = usePreferencesQuery().data;
  const updateUser = useUpdateUserMutation();
  const updatePreferences = useUpdatePreferencesMutation();
  if (!user || !preferences) return <LoadingScreen cardHeights={[140, 210, 160]} />;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle title={t('settings.title')} subtitle={user.email} />
        <PlanCard plan={user.plan} />
        <ListGroup title={t('settings.newLogs')}>
          <LanguagePairRows
            value={{
              spokenLang: user.defaultSpokenLang,
              transcriptLang: user.defaultTranscriptLang,
            }}
            onChange={({ spokenLang, transcriptLang }) =>
              updateUser.mutate(
                spokenLang
                  ? { defaultSpokenLang: spokenLang }
                  : { defaultTranscriptLang: transcriptLang },
              )
            }
          />
          <SwitchRow
            icon={CircleDot}
            title={t('settings.recordsOnOpen')}
            subtitle={t('settings.recordsOnOpenDetail')}
            isOn={preferences.recordsOnOpen}
            onChange={(recordsOnOpen) => updatePreferences.mutate({ recordsOnOpen })}
          />
        </ListGroup>
        <ListGroup title={t('settings.backup')}>
          <ListRow
            icon={CloudUpload}
            title={t('settings.syncStatus')}
            onPress={() => router.navigate('/sync')}
          />
          <SwitchRow
            icon={Wifi}
            title={t('settings.wifiOnly')}
            subtitle={t('settings.wifiOnlyDetail')}
            isOn={preferences.uploadsPhotosOnWifiOnly}
            onChange={(isOn) => updatePreferences.mutate({ uploadsPhotosOnWifiOnly: isOn })}
          />
        </ListGroup>
        <ListGroup title={t('settings.app')}>
          <ListRow
            icon={Building2}
            title={t('company.title')}
            subtitle={t('settings.companyDetail')}
            onPress={() => router.navigate('/settings/company')}
          />
          <InterfaceLanguageRow />
          <ListRow
            icon={LifeBuoy}
            title={t('settings.support.title')}
            onPress={() => router.navigate('/settings/support')}
          />
        </ListGroup>
        <ListGroup title={t('settings.account')}>
          <SignOutRow email={user.email} />
          <ListRow
            icon={Trash2}
            title={t('settings.deletion.title')}
            isDanger
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListGroup>
        <LegalLinks />
      </ScreenBody>
    </Screen>
  );
}

import { LANGUAGES } from '@sitelog/protocol';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  changeInterfaceLanguage,
  getInterfaceLanguage,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from '../../i18n/interfaceLanguage';
import { useAccount, useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { ListRow, OptionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

export function InterfaceLanguageRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { capture } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentLanguage = getInterfaceLanguage(i18n);
  const changeLanguage = useMutation({
    async mutationFn(language: InterfaceLanguage) {
      await changeInterfaceLanguage(i18n, services, language);
      // A reload would end the recording. The next launch applies the direction instead.
      const isRecording = capture.state.getState().recordingProjectId !== null;
      if (!isRecording) await services.applyLayoutDirection(i18n.dir());
    },
  });

  function selectLanguage(language: InterfaceLanguage): void {
    // The sheet's native window could outlive a reload, so it closes first.
    setIsSheetOpen(false);
    changeLanguage.mutate(language);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.interfaceLanguage')}
        value={LANGUAGES[currentLanguage].nativeName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.interfaceLanguage')} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {INTERFACE_LANGUAGES.map((language) => (
              <OptionRow
                key={language}
                role="radio"
                title={LANGUAGES[language].nativeName}
                value={language === currentLanguage ? undefined : t(`languageNames.${language}`)}
                isChecked={language === currentLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

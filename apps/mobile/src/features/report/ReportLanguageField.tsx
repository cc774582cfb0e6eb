import { REPORT_LANGUAGES, type ReportLanguage } from '@sitelog/core';
import { LANGUAGES } from '@sitelog/protocol';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ListRow, OptionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface ReportLanguageFieldProps {
  /** Null follows the transcripts. */
  choice: ReportLanguage | null;
  /** The language that the choice results in. */
  language: ReportLanguage;
  onChange(choice: ReportLanguage | null): void;
}

export function ReportLanguageField({
  choice,
  language,
  onChange,
}: ReportLanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('report.language.title')}
          value={LANGUAGES[language].nativeName}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={t('report.language.title')} onClose={() => setIsOpen(false)}>
          <ListGroup footer={t('report.language.hint')}>
            {[null, ...REPORT_LANGUAGES].map((option) => (
              <OptionRow
                key={String(option)}
                role="radio"
                title={option ? LANGUAGES[option].nativeName : t('report.language.automatic')}
                isChecked={option === choice}
                onPress={() => {
                  onChange(option);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

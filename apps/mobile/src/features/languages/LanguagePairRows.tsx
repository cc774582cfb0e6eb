import type { LanguagePair } from '@sitelog/core';
import { LANGUAGES } from '@sitelog/protocol';
import Mic from 'lucide-react-native/icons/mic';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { LanguageSheet } from './LanguageSheet';

const FIELDS = {
  spokenLang: { icon: Mic, titleKey: 'common.languages.spoken' },
  transcriptLang: { icon: TextAlignStart, titleKey: 'common.languages.transcript' },
} as const;

interface LanguagePairRowsProps {
  value: LanguagePair;
  onChange(changes: Partial<LanguagePair>): void;
}

/** Two rows for a `ListGroup`, each of which opens the language picker. */
export function LanguagePairRows({ value, onChange }: LanguagePairRowsProps): ReactNode {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<keyof LanguagePair | null>(null);

  const renderRow = (field: keyof LanguagePair): ReactNode => (
    <ListRow
      icon={FIELDS[field].icon}
      title={t(FIELDS[field].titleKey)}
      value={LANGUAGES[value[field]].nativeName}
      onPress={() => setOpenField(field)}
    />
  );

  return (
    <>
      {renderRow('spokenLang')}
      <Divider />
      {renderRow('transcriptLang')}
      {openField && (
        <LanguageSheet
          title={t(FIELDS[openField].titleKey)}
          value={value[openField]}
          onSelect={(language) => onChange({ [openField]: language })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

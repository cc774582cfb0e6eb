import type { DraftLanguages } from '@sitelog/core';
import { LANGUAGES } from '@sitelog/protocol';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mic from 'lucide-react-native/icons/mic';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { SPACING } from '../../ui/tokens';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { LanguageSheet } from '../languages/LanguageSheet';
import { useSetLanguagesMutation } from './queries';

const FIELDS = {
  spokenLang: { icon: Mic, label: 'capture.spokenLanguage', title: 'common.languages.spoken' },
  transcriptLang: {
    icon: TextAlignStart,
    label: 'capture.transcriptLanguage',
    title: 'common.languages.transcript',
  },
} as const;

interface LanguageSelectorsProps {
  projectId: string;
  languages: DraftLanguages;
}

export function LanguageSelectors({ projectId, languages }: LanguageSelectorsProps): ReactNode {
  const { t } = useTranslation();
  const setLanguages = useSetLanguagesMutation(projectId);
  const isCompact = useIsCompactWidth();
  const [openField, setOpenField] = useState<keyof DraftLanguages | null>(null);

  function renderChip(field: keyof DraftLanguages): ReactNode {
    const language = LANGUAGES[languages[field]].nativeName;
    return (
      <Chip
        label={language}
        accessibilityLabel={t(FIELDS[field].label, { language })}
        icon={FIELDS[field].icon}
        endIcon={ChevronDown}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderChip('spokenLang')}
      {!isCompact && <Icon icon={ArrowRight} size={16} />}
      {renderChip('transcriptLang')}
      {openField && (
        <LanguageSheet
          title={t(FIELDS[openField].title)}
          value={languages[openField]}
          onSelect={(language) => setLanguages.mutate({ [openField]: language })}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});

import { addRecentLanguage } from '@sitelog/core';
import { LANGUAGES, type Language } from '@sitelog/protocol';
import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { OptionRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { usePreferencesQuery } from '../settings/queries';
import { useLanguageSearch } from './useLanguageSearch';

interface LanguageSheetProps {
  title: string;
  value: Language;
  onSelect(language: Language): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** Picks one of the 32 speech languages. */
export function LanguageSheet({ title, value, onSelect, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [query, setQuery] = useState('');
  const storedLanguages = usePreferencesQuery().data?.recentLanguages ?? [];
  const addRecent = useMutation({
    mutationFn: (language: Language) => addRecentLanguage(store, language),
  });

  const isSearching = query.trim() !== '';
  const recentLanguages = isSearching ? [] : [...new Set([value, ...storedLanguages])];
  const otherLanguages = useLanguageSearch(query).filter((code) => !recentLanguages.includes(code));

  function renderOption(language: Language): ReactNode {
    const { nativeName } = LANGUAGES[language];
    const localName = t(`languageNames.${language}`);
    return (
      <OptionRow
        key={language}
        role="radio"
        title={nativeName}
        value={localName === nativeName ? undefined : localName}
        isChecked={language === value}
        onPress={() => {
          addRecent.mutate(language);
          onSelect(language);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      title={title}
      isTall
      onClose={onClose}
      header={
        <SearchField label={t('common.languages.search')} value={query} onChangeText={setQuery} />
      }
    >
      {!isSearching && (
        <ListGroup title={t('common.languages.recent')}>
          {recentLanguages.map(renderOption)}
        </ListGroup>
      )}
      {otherLanguages.length > 0 ? (
        <ListGroup title={isSearching ? undefined : t('common.languages.all')}>
          {otherLanguages.map(renderOption)}
        </ListGroup>
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('common.languages.noMatchTitle')}
          message={t('common.languages.noMatchMessage')}
        />
      )}
    </Sheet>
  );
}

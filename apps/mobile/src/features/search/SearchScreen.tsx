import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { goBack } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { SearchField } from '../../ui/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useProjectsQuery } from '../projects/queries';
import { useIsIndexing, useSearchResultList } from './queries';
import { SearchResultCard } from './SearchResultCard';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const originProjectId = useLocalSearchParams<{ projectId?: string }>().projectId ?? null;
  const [projectId, setProjectId] = useState(originProjectId);
  const [query, setQuery] = useState('');
  const isIndexing = useIsIndexing();
  const { items = [], isPlaceholderData, pagingProps } = useSearchResultList(query, projectId);
  const projects = useProjectsQuery().data ?? [];
  const showsProjectNames = projectId === null && projects.length > 1;

  const header = (
    <>
      {originProjectId !== null && (
        <ChipRow>
          <Chip
            label={t('search.thisProject')}
            isSelected={projectId !== null}
            onPress={() => setProjectId(originProjectId)}
          />
          <Chip
            label={t('search.allProjects')}
            isSelected={projectId === null}
            onPress={() => setProjectId(null)}
          />
        </ChipRow>
      )}
      {isIndexing && <Notice tone="info" icon={Hourglass} title={t('search.indexing')} />}
    </>
  );
  const placeholder =
    query.trim() === '' ? (
      <EmptyState icon={Search} title={t('search.introTitle')} message={t('search.introMessage')} />
    ) : (
      !isIndexing &&
      !isPlaceholderData && (
        <EmptyState
          icon={SearchX}
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        />
      )
    );

  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />
        <View style={styles.fill}>
          <SearchField
            label={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenList
          data={items}
          keyExtractor={({ entry }) => entry.id}
          renderItem={({ item }) => (
            <SearchResultCard
              result={item}
              projectName={
                showsProjectNames
                  ? projects.find(({ id }) => id === item.entry.projectId)?.name
                  : undefined
              }
            />
          )}
          header={header}
          placeholder={placeholder}
          maintainVisibleContentPosition={{ disabled: true }}
          {...pagingProps}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
});

import type { ProjectArchive } from '@sitelog/core';
import { usePreventRemove } from 'expo-router/react-navigation';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useShowToast } from '../../ui/Toast';
import { useAlertAnnouncement } from '../../ui/useAnnouncement';
import { ExportIllustration } from './ExportIllustration';
import { useSendArchiveMutation } from './queries';

export function ExportReadyScreen({ archive }: { archive: ProjectArchive }): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const showToast = useShowToast();
  const sending = useSendArchiveMutation(archive);
  const destination = sending.isPending ? sending.variables : null;
  const title = t('projectExport.ready.title');
  useAlertAnnouncement(title);
  // Leaving deletes the archive, which would cut a copy short.
  usePreventRemove(sending.isPending, () =>
    showToast({ kind: 'error', message: t('projectExport.ready.stillCopying') }),
  );

  return (
    <Screen>
      <ScreenHeader exit="close" />
      <ScreenBody>
        {archive.missingFileCount > 0 && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t('projectExport.ready.missing', { count: archive.missingFileCount })}
            message={t('projectExport.ready.missingMessage')}
          />
        )}
        <EmptyState
          illustration={archive.missingFileCount === 0 && <ExportIllustration isClosed />}
          title={title}
          message={t('projectExport.ready.message')}
        >
          <View style={styles.file}>
            <ListGroup>
              <ListRow
                icon={FileArchive}
                title={archive.fileName}
                subtitle={formatSize(archive.sizeBytes)}
              />
            </ListGroup>
          </View>
        </EmptyState>
      </ScreenBody>
      <BottomBar isRow>
        <Button
          label={t('projectExport.ready.save')}
          icon={Download}
          variant="outline"
          isLoading={destination === 'save'}
          isDisabled={destination === 'share'}
          style={styles.button}
          onPress={() => sending.mutate('save')}
        />
        <Button
          label={t('projectExport.ready.share')}
          icon={Share}
          isLoading={destination === 'share'}
          isDisabled={destination === 'save'}
          style={styles.button}
          onPress={() => sending.mutate('share')}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ file: { alignSelf: 'stretch' }, button: { flexGrow: 1 } });

import { getDefaultCsvFormat } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useServices } from '../../shell/servicesContext';
import { useProjectQuery } from '../projects/queries';
import { ExportFailureNotice } from './ExportFailureNotice';
import { ExportForm } from './ExportForm';
import { ExportProgressScreen } from './ExportProgressScreen';
import { ExportReadyScreen } from './ExportReadyScreen';
import { useProjectExport } from './useProjectExport';

export function ExportScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { deviceLocales } = useServices();
  const project = useProjectQuery(projectId).data;
  const [csvFormat, setCsvFormat] = useState(() => getDefaultCsvFormat(deviceLocales[0]));
  const { archive, isRunning, progress, failure, start, retry, cancel, dismissFailure } =
    useProjectExport();

  function startExport(): void {
    // A copy on iOS is a clone, which takes no space.
    start({ projectId, csvFormat, reservesShareCopy: Platform.OS === 'android' });
  }

  // A finished archive stays available even if another phone deletes the project.
  if (archive) return <ExportReadyScreen archive={archive} />;
  if (isRunning) return <ExportProgressScreen progress={progress} onCancel={cancel} />;
  if (project === null) return <NotFoundScreen />;
  return (
    <ExportForm
      projectId={projectId}
      projectName={project?.name}
      csvFormat={csvFormat}
      onChangeCsvFormat={setCsvFormat}
      onStart={startExport}
      failureNotice={
        <ExportFailureNotice failure={failure} onRetry={retry} onDismiss={dismissFailure} />
      }
    />
  );
}

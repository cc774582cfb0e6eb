import { getDefaultCsvFormat } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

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
  const { archive, isRunning, progress, failure, start, cancel, dismissFailure } =
    useProjectExport();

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
      onStart={() => start({ projectId, csvFormat })}
      failureNotice={
        <ExportFailureNotice
          failure={failure}
          onAllowMissingFiles={() => start({ projectId, csvFormat, allowsMissingFiles: true })}
          onDismiss={dismissFailure}
        />
      }
    />
  );
}

import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { getDefectName } from '../details/categoryTags';
import { useEntryQuery } from '../entry/queries';
import { useSetDetailsMutation } from './queries';

function LinkedDefect({ projectId, defectId }: { projectId: string; defectId: string }): ReactNode {
  const { t } = useTranslation();
  const defect = useEntryQuery(defectId).data;
  const setDetails = useSetDetailsMutation(projectId);
  if (defect?.category !== 'defect') return null;
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        title={getDefectName(t, defect.defectNumber)}
        subtitle={t(
          defect.defectClosedAt === null ? 'defects.repair.capture' : 'defects.repair.defect',
        )}
        isStrong
      >
        <IconButton
          label={t('defects.repair.unlink')}
          icon={X}
          fill={null}
          onPress={() => setDetails.mutate({ repairedDefectId: null })}
        />
      </ListRow>
    </ListGroup>
  );
}

interface RepairNoticeProps {
  projectId: string;
  linkedDefectId: string | null;
  /** The user came to take an "after" photo, and found an unrelated draft. */
  isLinkRefused: boolean;
}

/** Says what saving the draft does to a defect. */
export function RepairNotice({
  projectId,
  linkedDefectId,
  isLinkRefused,
}: RepairNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isLinkRefused && (
        <Notice
          tone="warning"
          icon={Flag}
          title={t('defects.repair.draftTitle')}
          message={t('defects.repair.draftMessage')}
        />
      )}
      {linkedDefectId !== null && <LinkedDefect projectId={projectId} defectId={linkedDefectId} />}
    </>
  );
}

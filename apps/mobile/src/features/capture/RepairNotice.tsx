import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/tokens';
import { getDefectName } from '../details/categoryTags';
import { useEntryQuery } from '../entry/queries';
import { useSetDetailsMutation } from './queries';

function LinkedDefect({ projectId, defectId }: { projectId: string; defectId: string }): ReactNode {
  const { t } = useTranslation();
  const defect = useEntryQuery(defectId).data;
  const setDetails = useSetDetailsMutation(projectId);
  if (defect?.category !== 'defect') return null;
  const label = t(`defects.repair.${defect.defectClosedAt === null ? 'closes' : 'shows'}`, {
    name: getDefectName(t, defect.defectNumber),
  });
  return (
    <View style={styles.link}>
      <Chip
        label={label}
        accessibilityLabel={`${label}, ${t('defects.repair.unlink')}`}
        icon={Flag}
        endIcon={X}
        onPress={() => setDetails.mutate({ repairedDefectId: null })}
      />
    </View>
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

const styles = StyleSheet.create({ link: { alignItems: 'center', marginTop: -SPACING.sm } });

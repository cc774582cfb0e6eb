import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import type { BillingProblem } from './queries';

const NOTICE_STYLES = {
  unavailable: { tone: 'warning', icon: CloudOff },
  cancelled: { tone: 'neutral', icon: Info },
  pending: { tone: 'info', icon: Hourglass },
  failed: { tone: 'danger', icon: CircleAlert },
  unconfirmed: { tone: 'warning', icon: CloudOff },
  inUse: { tone: 'danger', icon: CircleAlert },
  nothingToRestore: { tone: 'neutral', icon: Info },
} as const;

export function BillingNotice({ problem }: { problem: BillingProblem | 'unavailable' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICE_STYLES[problem]}
      title={t(`paywall.notices.${problem}Title`)}
      message={t(`paywall.notices.${problem}Message`)}
    />
  );
}

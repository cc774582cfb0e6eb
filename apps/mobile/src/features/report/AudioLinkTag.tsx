import { toLocalDate, type ReportView } from '@sitelog/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Clock from 'lucide-react-native/icons/clock';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { Tag } from '../../ui/Tag';

const APPEARANCES = {
  active: { tone: 'info', icon: AudioLines },
  revoking: { tone: 'warning', icon: Clock },
  revoked: { tone: 'neutral', icon: VolumeOff },
  expired: { tone: 'neutral', icon: VolumeOff },
} as const;

export function AudioLinkTag({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const { audioLinkState: state, audioLinkExpiryTimeMs: expiryTimeMs } = report;
  if (state === 'none') return null;
  const date = formatDate(toLocalDate(expiryTimeMs, clock.getTzOffsetMin(expiryTimeMs)));
  return <Tag label={t(`report.audioLinks.${state}`, { date })} {...APPEARANCES[state]} />;
}

import type { SignOffView } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../../ui/Notice';
import { Touchable } from '../../ui/Touchable';
import { getSignOffTag } from './getSignOffTag';

interface SignOffStatusProps {
  signOff: SignOffView;
  onPress?(): void;
}

/** Two lines in either state, so that the first change does not move the sheet under a finger. */
export function SignOffStatus({ signOff, onPress }: SignOffStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { signerName, signedAt, tzOffsetMin } = signOff.current;
  const count = signOff.changes.length;
  const { label, icon, tone } = getSignOffTag(t, count > 0 ? 'changed' : 'signed');
  const title = count > 0 ? label : t('signOff.signedBy', { name: signerName });
  const message =
    count > 0 ? t('signOff.changeCount', { count }) : formatDateTime(signedAt, tzOffsetMin);
  const notice = <Notice tone={tone} icon={icon} title={title} message={message} />;
  if (!onPress) return notice;
  return (
    <Touchable label={`${title}, ${message}`} onPress={onPress}>
      {notice}
    </Touchable>
  );
}

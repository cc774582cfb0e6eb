import { getErrorCode, isUnreachableError } from '@sitelog/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '../../shell/servicesContext';
import { useIsConnected } from '../../shell/useIsConnected';
import { Notice } from '../../ui/Notice';

const NOTICE_STYLES = {
  offline: { tone: 'warning', icon: CloudOff },
  rateLimited: { tone: 'warning', icon: Hourglass },
  sessionEnded: { tone: 'info', icon: ShieldCheck },
  accountDeleted: { tone: 'success', icon: CircleCheck },
} as const;

function NamedNotice({ name }: { name: keyof typeof NOTICE_STYLES }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      title={t(`signIn.${name}Title`)}
      message={t(`signIn.${name}Message`)}
    />
  );
}

/** Explains why a request cannot be sent, or why the last one failed. */
export function RequestNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!isConnected || isUnreachableError(error)) return <NamedNotice name="offline" />;
  if (getErrorCode(error) === 'rate_limited') return <NamedNotice name="rateLimited" />;
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('signIn.failedTitle')}
      message={t('common.errors.server')}
    />
  );
}

/** True while `RequestNotice` or `SessionEndNotice` has something to say. */
export function useHasNotice(error: Error | null): boolean {
  const state = useAccountState();
  const hasSessionEnded = state.status === 'signedOut' && state.reason !== null;
  return !useIsConnected() || error !== null || hasSessionEnded;
}

/** Explains why the user is back at Sign-in. */
export function SessionEndNotice(): ReactNode {
  const state = useAccountState();
  if (state.status !== 'signedOut' || state.reason === null) return null;
  return (
    <NamedNotice name={state.reason === 'account_deleted' ? 'accountDeleted' : 'sessionEnded'} />
  );
}

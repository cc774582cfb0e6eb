import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Shows a failed save inside a sheet, where a toast would be covered. */
export function SaveErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="danger" icon={CircleAlert} title={t('common.errors.notSaved')} />;
}

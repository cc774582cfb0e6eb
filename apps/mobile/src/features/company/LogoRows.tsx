import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useColors } from '../../ui/theme';
import { useChooseLogoMutation, useRemoveLogoMutation } from './queries';

export function LogoRows({ hasLogo }: { hasLogo: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const chooseLogo = useChooseLogoMutation();
  const removeLogo = useRemoveLogoMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {chooseLogo.isError && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('company.logo.failedTitle')}
          message={t('company.logo.failedMessage')}
        />
      )}
      <ListGroup footer={t('company.logo.hint')}>
        {chooseLogo.isPending ? (
          <ListRow icon={ImagePlus} title={t('company.logo.preparing')}>
            <ActivityIndicator aria-hidden color={colors.secondaryText} />
          </ListRow>
        ) : (
          <ListRow
            icon={ImagePlus}
            title={t(hasLogo ? 'company.logo.replace' : 'company.logo.choose')}
            onPress={chooseLogo.mutate}
          />
        )}
        {hasLogo && (
          <ListRow
            icon={Trash2}
            title={t('company.logo.remove')}
            isDanger
            accessory="none"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('company.logo.removeTitle')}
          message={t('company.logo.removeMessage')}
          confirmLabel={t('company.logo.removeConfirm')}
          isDestructive
          isLoading={removeLogo.isPending}
          onConfirm={() =>
            removeLogo.mutate(undefined, { onSettled: () => setIsConfirming(false) })
          }
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { MAX_LINE_LENGTH } from '@sitelog/protocol';
import Building2 from 'lucide-react-native/icons/building-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenSkeleton } from '../../ui/Skeleton';
import { TextEditSheet } from '../../ui/TextEditSheet';
import { CoverPreview } from './CoverPreview';
import { LogoRows } from './LogoRows';
import { useCompanyProfileQuery, useUpdateCompanyNameMutation } from './queries';

function NameSheet({ name, onClose }: { name: string | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      title={t('company.title')}
      label={t('company.name')}
      placeholder={t('company.namePlaceholder')}
      initialText={name ?? ''}
      maxLength={MAX_LINE_LENGTH}
      mutation={useUpdateCompanyNameMutation()}
      onClose={onClose}
    />
  );
}

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useCompanyProfileQuery().data;
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        {profile ? (
          <>
            <ScreenTitle title={t('company.title')} subtitle={t('company.subtitle')} />
            <CoverPreview profile={profile} />
            <ListGroup>
              <ListRow
                icon={Building2}
                title={t('company.name')}
                subtitle={profile.name ?? t('company.nameNotSet')}
                onPress={() => setIsEditingName(true)}
              />
            </ListGroup>
            <LogoRows hasLogo={profile.logo !== null} />
            {isEditingName && (
              <NameSheet name={profile.name} onClose={() => setIsEditingName(false)} />
            )}
          </>
        ) : (
          <ScreenSkeleton cardHeights={[198, 61, 56]} />
        )}
      </ScreenBody>
    </Screen>
  );
}

import type { Entry } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui/ListRow';
import { useUpdateDetailsMutation, type SuggestedField } from './queries';
import { SUGGESTED_FIELDS, SuggestedFieldSheet } from './SuggestedFieldSheet';

interface SuggestedFieldRowProps {
  entry: Entry;
  field: SuggestedField;
}

export function SuggestedFieldRow({ entry, field }: SuggestedFieldRowProps): ReactNode {
  const { t } = useTranslation();
  const updateDetails = useUpdateDetailsMutation(entry.id, { showsOwnError: true });
  const [isEditing, setIsEditing] = useState(false);
  const { icon, textKey } = SUGGESTED_FIELDS[field];
  const value = entry[field];

  return (
    <>
      <ListRow
        icon={icon}
        title={value ?? t(`${textKey}.add`)}
        subtitle={value === null ? undefined : t(`${textKey}.title`)}
        isStrong={value !== null}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SuggestedFieldSheet
          projectId={entry.projectId}
          field={field}
          initialValue={value}
          mutation={updateDetails}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

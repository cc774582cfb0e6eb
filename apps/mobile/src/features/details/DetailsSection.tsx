import type { Entry } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ChipRow } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { DefectGroup } from '../defects/DefectGroup';
import { CategoryChips } from './CategoryChips';
import { getCategoryTag } from './categoryTags';
import { DelaySheet } from './DelaySheet';
import { useUpdateDetailsMutation } from './queries';

function DelayGroup({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const tag = getCategoryTag(t, entry);
  const prompt = t(entry.delayMin === null ? 'details.delay.prompt' : 'details.delay.causePrompt');
  if (!tag) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={tag.icon}
          title={tag.label}
          subtitle={entry.delayCause ?? prompt}
          isStrong
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && <DelaySheet entry={entry} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** The entry's category, and the fields that belong to it. */
export function DetailsSection({ entry }: { entry: Entry }): ReactNode {
  const updateDetails = useUpdateDetailsMutation(entry.id);
  return (
    <>
      <ChipRow>
        <CategoryChips
          value={entry.category}
          onChange={(category) => updateDetails.mutate({ category })}
        />
      </ChipRow>
      {entry.category === 'delay' && <DelayGroup entry={entry} />}
      {entry.category === 'defect' && <DefectGroup defect={entry} />}
    </>
  );
}

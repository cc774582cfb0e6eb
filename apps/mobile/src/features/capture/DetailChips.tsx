import type { DraftDetails } from '@sitelog/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CategoryChips } from '../details/CategoryChips';
import { SUGGESTED_FIELDS, SuggestedFieldSheet } from '../details/SuggestedFieldSheet';
import { useSetDetailsMutation } from './queries';

interface DetailChipsProps {
  projectId: string;
  details: DraftDetails;
}

/** The draft's location on site and its category, both optional. */
export function DetailChips({ projectId, details }: DetailChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setCategory = useSetDetailsMutation(projectId);
  const setSiteLocation = useSetDetailsMutation(projectId, { showsOwnError: true });
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const { category, siteLocation } = details;

  return (
    <View style={styles.container}>
      <ChipRow>
        <Touchable
          label={
            siteLocation === null
              ? `${t('details.siteLocation.prompt')} ${t('details.siteLocation.add')}`
              : t('details.siteLocation.withValue', { siteLocation })
          }
          onPress={() => setIsEditingLocation(true)}
          style={styles.location}
        >
          <Icon icon={SUGGESTED_FIELDS.siteLocation.icon} size={18} />
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.locationText}>
            {siteLocation ?? t('details.siteLocation.prompt')}
          </Text>
        </Touchable>
        <View style={styles.divider} />
        <CategoryChips
          value={category}
          onChange={(value) => setCategory.mutate({ category: value })}
        />
      </ChipRow>
      {isEditingLocation && (
        <SuggestedFieldSheet
          projectId={projectId}
          field="siteLocation"
          initialValue={siteLocation}
          mutation={setSiteLocation}
          onClose={() => setIsEditingLocation(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingEnd: SPACING.xs,
  },
  // A long location must not push the categories out of view.
  locationText: { maxWidth: 120 },
  divider: { alignSelf: 'center', width: 1, height: SPACING.xl, backgroundColor: colors.outline },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../shell/servicesContext';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { legalUrls, openUrl, reportError } = useServices();
  return (
    <View style={styles.row}>
      {(['terms', 'privacy'] as const).map((name) => (
        <Touchable
          key={name}
          role="link"
          label={t(`signIn.${name}`)}
          onPress={() => void openUrl(legalUrls[name]).catch(reportError)}
          style={styles.link}
        >
          <Text variant="caption" style={styles.label}>
            {t(`signIn.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});

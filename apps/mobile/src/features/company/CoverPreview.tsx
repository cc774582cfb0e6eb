import type { CompanyProfile } from '@sitelog/protocol';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../ui/systemText';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { LIGHT_COLORS, RADIUS, SPACING } from '../../ui/tokens';

/** Paper is white in both themes. */
const PAPER = LIGHT_COLORS;
/** Print does not follow the phone's text size. */
const PAPER_FONT_SCALE = 1;
const LOGO_HEIGHT = 48;

function Logo({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={t('company.preview.logo')}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.logo, { width: LOGO_HEIGHT * aspectRatio }]}
    />
  );
}

/** The top of a report's cover, with placeholders for what is not set. */
export function CoverPreview({ profile: { name, logo } }: { profile: CompanyProfile }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().outline;
  const isBlank = !name && !logo;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <MaxFontScaleContext value={PAPER_FONT_SCALE}>
        <View style={styles.page}>
          <View style={styles.letterhead}>
            {logo && <Logo uri={logo} />}
            {isBlank && (
              <View aria-hidden style={styles.logoPlaceholder}>
                <Text variant="tag" style={styles.placeholderText}>
                  {t('company.preview.noLogo')}
                </Text>
              </View>
            )}
            <Text
              variant="tag"
              numberOfLines={3}
              style={[styles.name, isBlank && styles.placeholderText]}
            >
              {isBlank ? t('company.preview.noName') : name}
            </Text>
          </View>
          <View aria-hidden style={styles.content}>
            <View style={styles.accent} />
            <Text variant="heading" style={styles.title}>
              {t('company.preview.reportTitle')}
            </Text>
            <View style={styles.line} />
            <View style={styles.photo} />
          </View>
        </View>
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    overflow: 'hidden',
  },
  page: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    borderTopStartRadius: SPACING.xs,
    borderTopEndRadius: SPACING.xs,
    backgroundColor: PAPER.surface,
  },
  letterhead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LOGO_HEIGHT,
  },
  logo: { height: LOGO_HEIGHT, maxWidth: '50%' },
  logoPlaceholder: {
    minHeight: LOGO_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tag,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: PAPER.outline,
  },
  name: { flexShrink: 1, color: PAPER.text },
  placeholderText: { color: PAPER.placeholder },
  content: { gap: SPACING.sm },
  accent: { width: 28, height: 4, backgroundColor: PAPER.accent },
  title: { color: PAPER.text },
  line: { width: '45%', height: 8, borderRadius: 4, backgroundColor: PAPER.divider },
  photo: {
    height: 36,
    marginTop: SPACING.xs,
    borderTopStartRadius: SPACING.xs,
    borderTopEndRadius: SPACING.xs,
    backgroundColor: PAPER.fill,
  },
});

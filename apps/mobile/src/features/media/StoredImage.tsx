import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { useFileUriQuery, type FileSource } from './queries';

interface StoredImageProps {
  source: FileSource;
  /** A smaller copy to show until `source` is on this phone. */
  placeholderSource?: FileSource;
  /** Gives the size and corners. The image covers it. */
  style?: StyleProp<ViewStyle>;
}

export function StoredImage({ source, placeholderSource, style }: StoredImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: sourceUri, errorUpdateCount } = useFileUriQuery(source);
  const placeholderUri = useFileUriQuery(placeholderSource ?? null).data;
  const uri = sourceUri ?? placeholderUri;
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={JSON.stringify(source)}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && errorUpdateCount > 0 && (
        <View accessible role="img" aria-label={t('common.media.notDownloaded')}>
          <Icon icon={CloudOff} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { createStyles } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';

/** The field stays above the results, and shares its line with buttons. */
const MAX_FIELD_FONT_SCALE = 1.3;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={20} color="secondaryText" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, inputProps.value === '' && styles.emptyInput]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon={X}
          fill={null}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE },
  emptyInput: { marginEnd: SPACING.lg },
}));

import { normalizeNumberText } from '@sitelog/core';
import { SIGN_IN_CODE_LENGTH } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { getLeftToRightRowStyle } from '../../ui/layoutDirection';
import { Text } from '../../ui/Text';
import { createStyles, useIsDark } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

/** Returns the code in typed or pasted `text`. Digits behind a complete code start a new one. */
function extractCode(text: string, currentCode: string): string {
  const digits = normalizeNumberText(text).replace(/\D/g, '');
  const isAppended =
    currentCode.length === SIGN_IN_CODE_LENGTH &&
    digits.length > SIGN_IN_CODE_LENGTH &&
    digits.startsWith(currentCode);
  return digits.slice(isAppended ? SIGN_IN_CODE_LENGTH : 0).slice(0, SIGN_IN_CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Draws one box for each digit, under a single input that takes typing, pasting and autofill. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={[styles.boxes, getLeftToRightRowStyle()]}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.active, hasError && styles.error]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.notice,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.text },
  error: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));

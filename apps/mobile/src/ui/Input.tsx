import { use, type ReactNode, type Ref } from 'react';
import { type TextInput, type TextInputProps } from 'react-native';

import { isRightToLeft } from './layoutDirection';
import { MaxFontScaleContext, SystemTextContext } from './systemText';
import { createStyles, useColors, useIsDark } from './theme';
import { TYPOGRAPHY } from './tokens';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** What a screen reader says. */
  label: string;
}

/** The base of every text input, with the theme's type and colours and no frame. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const { TextInput: NativeInput } = use(SystemTextContext);
  const styles = useStyles();
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  const isDark = useIsDark();
  return (
    <NativeInput
      aria-label={label}
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={maxFontScale}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // Unlike `Text`, an input is not mirrored natively.
      style={[styles.input, { textAlign: isRightToLeft() ? 'right' : 'left' }, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    // A line height would push single-line text off centre on iOS.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    padding: 0,
  },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { useInputAlignment } from './layoutDirection';
import { Text } from './Text';
import { createStyles, useColors, useIsDark } from './theme';
import { SPACING, TYPOGRAPHY } from './tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

/** A labelled input that fills one row of a `ListGroup`. */
export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const alignment = useInputAlignment();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.field}
    >
      <Text aria-hidden variant={isFocused ? 'tag' : 'caption'}>
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, alignment, inputProps.multiline && styles.multiline, style]}
      />
      {error !== undefined && (
        <View accessible role="alert" style={styles.error}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="tag" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  /** Shown when the form's schema refuses the value. */
  invalidMessage?: string;
}

/** A `TextField` that is bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  field: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.sm },
  input: {
    // A line height would push single-line text off centre on iOS.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    minHeight: 28,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 76,
    paddingTop: 2,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.xs },
  errorText: { flex: 1 },
}));

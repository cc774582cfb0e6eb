import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Pressable, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { InlineIcon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';
import { SPACING, TYPOGRAPHY } from './tokens';
import { useAlertAnnouncement } from './useAnnouncement';
import { useIsCompactWidth } from './useIsCompactWidth';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<{ focus(): void }>;
  label: string;
  error?: string;
}

/** A labelled input that fills one row of a `ListGroup`. */
export function TextField({ ref, label, error, style, ...inputProps }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useAlertAnnouncement(error);
  // One line of large text cannot hold an example, and the label already names the field.
  const hidesPlaceholder = useIsCompactWidth() && !inputProps.multiline;

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.field}>
      <Text aria-hidden variant={isFocused ? 'tag' : 'caption'}>
        {label}
      </Text>
      <Input
        ref={inputRef}
        label={label}
        {...inputProps}
        placeholder={hidesPlaceholder ? undefined : inputProps.placeholder}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {error !== undefined && (
        <View accessible role="alert" style={styles.error}>
          <InlineIcon icon={CircleAlert} size={16} color="danger" />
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

/** A `TextField` that is bound to a react-hook-form field, and takes the focus when refused. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.sm },
  input: { minHeight: 28 },
  multiline: {
    minHeight: 76,
    paddingTop: 2,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  error: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.xs },
  errorText: { flex: 1 },
});

import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { Text } from './Text';
import { useColors } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useIsCompactWidth } from './useIsCompactWidth';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** The current setting or a count, at the end of the row. */
  value?: string;
  icon?: IconComponent;
  isStrong?: boolean;
  isDanger?: boolean;
}

function getRowLabel({ title, subtitle, value }: RowContentProps): string {
  return [title, value, subtitle].filter(Boolean).join(', ');
}

function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, value, icon, isStrong, isDanger } = props;
  const color = isDanger ? 'danger' : 'text';
  const isCompact = useIsCompactWidth();
  return (
    <>
      {icon && !isCompact && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {value ? <Text variant="secondary">{value}</Text> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** `link` marks a row that leaves the app, and `none` one that acts at once. */
  accessory?: 'chevron' | 'link' | 'none';
  /** Drawn at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  onPress,
  accessory = 'chevron',
  children,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {children}
      </View>
    );
  }
  return (
    <Touchable
      role={accessory === 'link' ? 'link' : 'button'}
      label={getRowLabel(content)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {children}
      {accessory !== 'none' && (
        <Icon icon={accessory === 'link' ? ArrowUpRight : ChevronRight} size={20} />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({ role, isChecked, onPress, ...content }: OptionRowProps): ReactNode {
  const colors = useColors();
  const markColors = isChecked
    ? { backgroundColor: colors.strong, borderColor: colors.strong }
    : { borderColor: role === 'checkbox' ? colors.secondaryText : 'transparent' };
  return (
    <Touchable
      role={role}
      label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.mark, styles[role], markColors]}>
        {isChecked && <Icon icon={Check} size={17} color="onStrong" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1 },
  mark: { width: 26, height: 26, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  radio: { borderRadius: 13 },
  checkbox: { borderRadius: 8 },
});

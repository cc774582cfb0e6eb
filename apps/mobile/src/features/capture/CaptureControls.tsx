import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../ui/Icon';
import { useBottomPadding } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStyles, useColors } from '../../ui/theme';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { Recording } from './useRecording';

const RECORD_BUTTON_SIZE = 92;
const SIDE_BUTTON_SIZE = 68;

interface RoundButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function RoundButton({ label, isDisabled, onPress, style, children }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.circle, style]}>{children}</View>
      <Text variant="secondaryStrong" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CaptureControlsProps {
  recording: Recording;
  hasClips: boolean;
  canSave: boolean;
  isSaving: boolean;
  onTakePhoto(): void;
  onSave(): void;
}

export function CaptureControls(props: CaptureControlsProps): ReactNode {
  const { recording, hasClips, canSave, isSaving, onTakePhoto, onSave } = props;
  const { isRecording, isMicrophoneDenied, automaticStopReason } = recording;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const paddingBottom = useBottomPadding();

  function getRecordLabel(): string {
    if (isRecording) return t('capture.controls.stop');
    if (automaticStopReason !== null) return t('capture.controls.continue');
    return t(hasClips ? 'capture.controls.addClip' : 'capture.controls.record');
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <RoundButton
        label={t('capture.controls.photo')}
        isDisabled={isSaving}
        onPress={onTakePhoto}
        style={styles.side}
      >
        <Icon icon={Camera} size={28} />
      </RoundButton>
      <RoundButton
        label={getRecordLabel()}
        isDisabled={isMicrophoneDenied || isSaving}
        onPress={isRecording ? recording.stop : recording.start}
        style={styles.record}
      >
        {isMicrophoneDenied ? (
          <Icon icon={MicOff} size={32} />
        ) : (
          <View style={isRecording ? styles.stopMark : styles.recordMark} />
        )}
      </RoundButton>
      <RoundButton
        label={t('common.save')}
        isDisabled={!canSave || isSaving}
        onPress={onSave}
        style={[styles.side, canSave && styles.save]}
      >
        {isSaving ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon icon={Check} size={30} color={canSave ? 'onAccent' : 'text'} />
        )}
      </RoundButton>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', paddingTop: SPACING.lg },
  button: { flex: 1, alignItems: 'center', gap: 6 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  side: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    marginTop: (RECORD_BUTTON_SIZE - SIDE_BUTTON_SIZE) / 2,
    backgroundColor: colors.surface,
  },
  save: { backgroundColor: colors.accent },
  record: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderWidth: 4,
    borderColor: colors.text,
  },
  recordMark: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.recording,
  },
  stopMark: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.tag,
    backgroundColor: FIXED_COLORS.recording,
  },
}));

import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

const SetDialogContext = createContext<((dialog: WindowProps | null) => void) | null>(null);

/**
 * On iOS, `Modal` presents a view controller. It cannot appear beside another or while one is being
 * dismissed, and of two nested ones that unmount together, the outer stays and blocks every touch.
 * An overlay is a plain view in the app's window, so it can mount and unmount in any order.
 */
function IosWindow({ onRequestClose, children }: WindowProps): ReactNode {
  // An input under the overlay would keep the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* Touches bubble through the React tree, and must not reach a pressable ancestor. */}
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onRequestClose}
        style={styles.fill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function AndroidWindow({ label, onRequestClose, children }: WindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** A transparent layer above the screen. It also draws any `DialogWindow` inside it. */
export function ModalWindow({ label, onRequestClose, children }: WindowProps): ReactNode {
  const [dialog, setDialog] = useState<WindowProps | null>(null);
  const dialogLabel = dialog?.label;

  useEffect(() => {
    if (dialogLabel === undefined) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(dialogLabel);
  }, [dialogLabel]);

  const NativeWindow = Platform.OS === 'ios' ? IosWindow : AndroidWindow;
  return (
    <NativeWindow
      label={dialogLabel ?? label}
      onRequestClose={dialog?.onRequestClose ?? onRequestClose}
    >
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.fill}>
        <SetDialogContext value={setDialog}>{children}</SetDialogContext>
      </View>
      {dialog && <View style={StyleSheet.absoluteFill}>{dialog.children}</View>}
    </NativeWindow>
  );
}

/**
 * Shares the enclosing `ModalWindow`, if there is one. On Android the keyboard library tracks one
 * window at a time, and the form under the dialog needs it again.
 */
export function DialogWindow(props: WindowProps): ReactNode {
  const setDialog = use(SetDialogContext);
  useLayoutEffect(() => {
    setDialog?.(props);
    return () => setDialog?.(null);
  }, [setDialog, props]);
  return setDialog ? null : <ModalWindow {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

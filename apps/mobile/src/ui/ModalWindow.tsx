import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, StyleSheet, View } from 'react-native';

interface WindowProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

const SetDialogContext = createContext<((dialog: WindowProps | null) => void) | null>(null);

/** A transparent native window above the screen. It also draws any `DialogWindow` inside it. */
export function ModalWindow({ label, onRequestClose, children }: WindowProps): ReactNode {
  const [dialog, setDialog] = useState<WindowProps | null>(null);
  const dialogLabel = dialog?.label;

  useEffect(() => {
    if (dialogLabel === undefined) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(dialogLabel);
  }, [dialogLabel]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialogLabel ?? label}
      onRequestClose={dialog?.onRequestClose ?? onRequestClose}
    >
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.fill}>
        <SetDialogContext value={setDialog}>{children}</SetDialogContext>
      </View>
      {dialog && <View style={StyleSheet.absoluteFill}>{dialog.children}</View>}
    </Modal>
  );
}

/**
 * Shares the enclosing `ModalWindow`, if there is one. When nested modals unmount together, iOS
 * dismisses only the inner one, and the outer one then blocks every touch.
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

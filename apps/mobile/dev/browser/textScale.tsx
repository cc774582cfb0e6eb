import { use, useMemo, type ReactNode } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';
import { useStore } from 'zustand';

import { SystemTextContext } from '../../src/ui/systemText';
import type { DevControls } from './devControls';

/** react-native-web ignores `maxFontSizeMultiplier`. */
function useCappedStyle(maxFontSizeMultiplier?: number | null): object {
  const { fontScale = 1 } = use(SystemTextContext);
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  return scale < fontScale ? { textSizeAdjust: `${scale * 100}%` } : {};
}

function ScaledText({ maxFontSizeMultiplier, style, ...props }: TextProps): ReactNode {
  return <Text style={[style, useCappedStyle(maxFontSizeMultiplier)]} {...props} />;
}

function ScaledInput({ maxFontSizeMultiplier, style, ...props }: TextInputProps): ReactNode {
  return <TextInput style={[style, useCappedStyle(maxFontSizeMultiplier)]} {...props} />;
}

interface TextScaleRootProps {
  device: DevControls['device'];
  children: ReactNode;
}

/** Stands in for the system's text size. Chromium applies it only while it emulates a phone. */
export function TextScaleRoot({ device, children }: TextScaleRootProps): ReactNode {
  const fontScale = useStore(device, (settings) => settings.fontScale);
  const systemText = useMemo(
    () => ({ Text: ScaledText, TextInput: ScaledInput, fontScale }),
    [fontScale],
  );
  return (
    <SystemTextContext value={systemText}>
      <style>{`#root, [aria-modal] { text-size-adjust: ${fontScale * 100}% }`}</style>
      {children}
    </SystemTextContext>
  );
}

import { use, useMemo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStore } from 'zustand';

import { SystemTextContext } from '../../src/ui/systemText';
import type { DevControls } from './devControls';

/** react-native-web ignores `maxFontSizeMultiplier`. */
function ScaledText({ maxFontSizeMultiplier = Infinity, style, ...props }: TextProps): ReactNode {
  const { fontScale = 1 } = use(SystemTextContext);
  const isCapped = fontScale > maxFontSizeMultiplier;
  const cappedStyle: object = { textSizeAdjust: `${maxFontSizeMultiplier * 100}%` };
  return <Text style={[style, isCapped && cappedStyle]} {...props} />;
}

interface TextScaleRootProps {
  device: DevControls['device'];
  children: ReactNode;
}

/** Stands in for the system's text size. Chromium applies it only while it emulates a phone. */
export function TextScaleRoot({ device, children }: TextScaleRootProps): ReactNode {
  const fontScale = useStore(device, (settings) => settings.fontScale);
  const systemText = useMemo(() => ({ Text: ScaledText, fontScale }), [fontScale]);
  return (
    <SystemTextContext value={systemText}>
      <style>{`#root, [aria-modal] { text-size-adjust: ${fontScale * 100}% }`}</style>
      {children}
    </SystemTextContext>
  );
}

import { use, useMemo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStore } from 'zustand';

import { SystemTextContext } from '../../src/ui/systemText';
import type { DevControls } from './devControls';

/** react-native-web ignores `maxFontSizeMultiplier`. */
function ScaledText({ maxFontSizeMultiplier, style, ...props }: TextProps): ReactNode {
  const { fontScale = 1 } = use(SystemTextContext);
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const cappedStyle: object = { textSizeAdjust: `${scale * 100}%` };
  return <Text style={[style, scale < fontScale && cappedStyle]} {...props} />;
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

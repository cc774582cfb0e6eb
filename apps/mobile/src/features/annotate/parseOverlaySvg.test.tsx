import { buildOverlaySvg } from '@sitelog/core';
import { render, screen } from '@testing-library/react-native';
import { SvgAst } from 'react-native-svg';

import { parseOverlaySvg } from './parseOverlaySvg';

/** Returns the props of the native view that draws `text`. */
function renderLabel(text: string) {
  const label = { type: 'text', color: 'red', size: 20, center: { x: 200, y: 100 }, text } as const;
  const svg = buildOverlaySvg({ crop: { x: 0, y: 0, width: 400, height: 300 }, shapes: [label] });
  render(<SvgAst ast={parseOverlaySvg(svg)} />);
  return screen.UNSAFE_getByType('RNSVGTSpan').props;
}

it('shows markup characters as they were typed', () => {
  expect(renderLabel(`<b> & "it's" &amp;`).content).toBe(`<b> & "it's" &amp;`);
});

it('hands Arabic to the text layout of the system', () => {
  const { content, inlineSize } = renderLabel('شرخ 50');

  expect(content).toBe('شرخ 50');
  expect(Number(inlineSize)).toBeGreaterThan(0);
});

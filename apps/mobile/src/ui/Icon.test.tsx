import { render, screen } from '@testing-library/react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import { I18nManager } from 'react-native';

import { Icon } from './Icon';

const MIRRORED = { transform: [{ scaleX: -1 }] };

function renderIcon(icon, isRTL) {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  render(<Icon icon={icon} />);
  return screen.root;
}

it('mirrors a chevron in a right-to-left layout', () => {
  expect(renderIcon(ChevronRight, true)).toHaveStyle(MIRRORED);
});

it('does not mirror a chevron in a left-to-right layout', () => {
  expect(renderIcon(ChevronRight, false)).not.toHaveStyle(MIRRORED);
});

it('does not mirror the play icon', () => {
  expect(renderIcon(Play, true)).not.toHaveStyle(MIRRORED);
});

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('announces an error when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(<TextField label="Hours" />);

  rerender(<TextField label="Hours" error="Enter hours from 0 to 24." />);

  expect(announce).toHaveBeenLastCalledWith('Enter hours from 0 to 24.');
});

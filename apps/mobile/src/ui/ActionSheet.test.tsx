import { render, screen } from '@testing-library/react-native';
import Share from 'lucide-react-native/icons/share';
import { I18nextProvider } from 'react-i18next';

import { pressControl } from '../../test/controls';
import { createI18n } from '../i18n/i18n';
import { ActionSheet } from './ActionSheet';

function renderMenu() {
  const onPress = jest.fn();
  const actions = [{ title: 'Share', icon: Share, onPress }];
  render(
    <I18nextProvider i18n={createI18n()}>
      <ActionSheet title="Week 2" actions={actions} onClose={jest.fn()} />
    </I18nextProvider>,
  );
  return onPress;
}

it('runs no action while it is still mounted', async () => {
  const onPress = renderMenu();

  await pressControl('Share');

  expect(onPress).not.toHaveBeenCalled();
});

it('runs an action once after a double tap', async () => {
  const onPress = renderMenu();

  await pressControl('Share');
  await pressControl('Share');
  screen.unmount();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('runs no action when it is closed without a choice', () => {
  const onPress = renderMenu();

  screen.unmount();

  expect(onPress).not.toHaveBeenCalled();
});

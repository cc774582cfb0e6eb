import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';

import { pressControl } from '../../test/controls';
import { setPlatform } from '../../test/libraries/platform';
import { createI18n } from '../i18n/i18n';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { Text } from './Text';

const i18n = createI18n();

function renderSheet(children = <Text>Fields</Text>) {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Sheet title="Crew" hasUnsavedChanges onClose={onClose}>
        {children}
      </Sheet>
    </I18nextProvider>,
  );
  return onClose;
}

async function openDiscardDialog() {
  const onClose = renderSheet();
  await pressControl(i18n.t('common.close'));
  await screen.findByText(i18n.t('common.discard.title'));
  return onClose;
}

it('hides its content from screen readers behind a dialog', async () => {
  await openDiscardDialog();

  expect(screen.queryByText('Fields')).toBeNull();
});

it('closes when the changes are discarded', async () => {
  const onClose = await openDiscardDialog();

  await pressControl(i18n.t('common.discard.confirm'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('on iOS', () => {
  it('presents no view controller for nested sheets', () => {
    renderSheet(
      <Sheet title="Language" onClose={jest.fn()}>
        <Text>Polish</Text>
      </Sheet>,
    );

    expect(screen.getByText('Polish')).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });

  it("closes only the dialog for VoiceOver's escape gesture", async () => {
    const onClose = await openDiscardDialog();

    fireEvent(screen.getByText(i18n.t('common.discard.title')), 'accessibilityEscape');

    expect(await screen.findByText('Fields')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('dismisses the keyboard of the screen under it', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    renderSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('shows a dialog among its children in its own window', async () => {
    const texts = { title: 'Remove crew?', message: 'Its hours go too.', confirmLabel: 'Remove' };

    renderSheet(<ConfirmDialog {...texts} onConfirm={jest.fn()} onCancel={jest.fn()} />);

    await screen.findByText('Remove crew?');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('closes only the dialog for the back button', async () => {
    const onClose = await openDiscardDialog();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await screen.findByText('Fields')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });
});

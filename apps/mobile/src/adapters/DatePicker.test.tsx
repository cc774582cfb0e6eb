import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createTestClock } from '@sitelog/core/test/testClock';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { setPlatform } from '../../test/libraries/platform';
import { createI18n } from '../i18n/i18n';
import { ServicesContext } from '../shell/servicesContext';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 0, 5, 23, 30);

function renderPicker(language = 'en') {
  const i18n = createI18n(language);
  const services = { clock: createTestClock(), deviceLocales: ['en-GB'] };
  const props = {
    title: 'From',
    value: '2027-01-11',
    maximumDate: '2027-01-12',
    onSelect: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DatePicker {...props} />, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </I18nextProvider>
    ),
  });
  return props;
}

describe('on iOS', () => {
  it('selects the local date when it is confirmed', () => {
    const { onSelect } = renderPicker();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_EVENING);
    fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));

    expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
  });

  it("shows the calendar in the interface language, not the phone's", () => {
    renderPicker('pl');

    expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('pl');
  });

  it('cancels when the sheet is closed', () => {
    const { onCancel } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('android');
    jest.clearAllMocks();
  });

  it('opens on the local date, with the whole last day allowed', () => {
    renderPicker();

    expect(getDialog()).toMatchObject({
      value: new Date(2027, 0, 11),
      maximumDate: new Date(2027, 0, 12, 23, 59, 59),
    });
  });

  it('selects the local date', () => {
    const { onSelect } = renderPicker();

    getDialog().onValueChange({}, LATE_EVENING);

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('keeps the open dialog when its parent renders again', () => {
    const props = renderPicker();

    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

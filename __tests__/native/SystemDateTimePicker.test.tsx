import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SystemDateTimePicker } from '../../src/native/SystemDateTimePicker';
import { setPlatform } from './support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 2, 12);

function createProps(overrides = {}) {
  return {
    mode: 'date',
    accessibilityLabel: 'Deadline',
    value: new Date(2027, 2, 10),
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2028, 2, 1),
    isDark: true,
    accentColor: '#F3F4F6',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

function renderPicker(overrides) {
  const props = createProps(overrides);
  render(<SystemDateTimePicker {...props} />);
  return props;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('shows mode %s as %s', (mode, expected) => {
    renderPicker({ mode });
    expect(screen.getByLabelText('Deadline')).toHaveProp('display', expected);
  });

  test('follows the theme of the app', () => {
    renderPicker();
    expect(screen.getByLabelText('Deadline')).toHaveProp(
      'themeVariant',
      'dark',
    );
  });

  test('stays open after a change', () => {
    const { onChange, onClose } = renderPicker();
    const picker = screen.getByLabelText('Deadline');
    fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => setPlatform('android'));

  test('opens a dialog with the value and its range', () => {
    const { mode, value, minimumDate, maximumDate } = renderPicker();
    expect(getDialog()).toMatchObject({
      mode,
      value,
      minimumDate,
      maximumDate,
    });
  });

  test('closes after a change', () => {
    const { onChange, onClose } = renderPicker();
    getDialog().onValueChange({}, SELECTED_DATE);
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])('closes unchanged on %s', name => {
    const { onChange, onClose } = renderPicker();
    getDialog()[name]();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  test('does not reset the dialog when its parent renders', () => {
    renderPicker();
    screen.rerender(<SystemDateTimePicker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onChange', () => {
    renderPicker();
    const props = createProps();
    screen.rerender(<SystemDateTimePicker {...props} />);
    getDialog().onValueChange({}, SELECTED_DATE);
    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

import '../../styles/unistyles';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createI18n } from '../../i18n/createI18n';
import { Overlay } from '../Overlay';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { TextField } from '../TextField';

const i18n = createI18n('en');

function renderElement(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}

function renderOverlay(fieldProps) {
  const inputRef = createRef();
  const onClose = jest.fn();
  renderElement(
    <Overlay justify="center" onClose={onClose}>
      <TextField ref={inputRef} label="Quantity" {...fieldProps} />
    </Overlay>,
  );
  return { input: inputRef.current, onClose };
}

function pressBackdrop() {
  fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
}

beforeEach(() => jest.useFakeTimers());

test('a field without autoFocus is not focused', () => {
  const { input } = renderOverlay();

  expect(input.focus).not.toHaveBeenCalled();
});

test('the backdrop closes the overlay while the keyboard is hidden', () => {
  const { onClose } = renderOverlay();

  pressBackdrop();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the backdrop dismisses only the keyboard while it is visible', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  KeyboardController.isVisible.mockReturnValueOnce(true);
  const { onClose } = renderOverlay();

  pressBackdrop();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('aria-live on Text sets the native live region', () => {
  renderElement(<Text aria-live="polite">Required</Text>);

  expect(screen.getByText('Required')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a switch has the row title as its native label', () => {
  renderElement(<SwitchRow title="Track stock" value />);

  expect(screen.getByLabelText('Track stock')).toHaveProp('accessibilityLabel', 'Track stock');
});

test('a switch is vertically centered in its row', () => {
  renderElement(<SwitchRow title="Track stock" value />);

  expect(screen.getByLabelText('Track stock')).toHaveStyle({ alignSelf: 'center' });
});

test('text with adjustsFontSizeToFit has a fixed line height except on iOS', () => {
  renderElement(<Text adjustsFontSizeToFit>$120</Text>);

  const lineHeight = Platform.OS === 'ios' ? undefined : 22;
  expect(screen.getByText('$120')).toHaveStyle({ fontSize: 16, lineHeight });
});

if (Platform.OS === 'ios') {
  test('autoFocus calls focus(), which applies selectTextOnFocus', () => {
    const { input } = renderOverlay({ autoFocus: true, selectTextOnFocus: true });

    expect(input.focus).toHaveBeenCalledTimes(1);
  });

  test('an overlay blurs the input that it covers', () => {
    const coveredInput = { blur: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(coveredInput);

    renderOverlay();

    expect(coveredInput.blur).toHaveBeenCalledTimes(1);
  });
} else {
  test('autoFocus is deferred while the Modal window has no focus', () => {
    const { input } = renderOverlay({ autoFocus: true });

    expect(input.focus).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Quantity')).toHaveProp('autoFocus', false);
  });

  test('autoFocus calls focus() after the Modal is shown', () => {
    const { input } = renderOverlay({ autoFocus: true });

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    act(() => jest.runOnlyPendingTimers());

    expect(input.focus).toHaveBeenCalledTimes(1);
  });
}

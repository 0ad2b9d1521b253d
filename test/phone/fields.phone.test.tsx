import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppProviders } from '../../frontend/app/AppProviders';
import { TextField } from '../../frontend/components/forms/TextField';
import { ReasonDialog } from '../../frontend/components/modals/ReasonDialog';
import { DateField, TimeField } from '../../frontend/components/forms/DateTimeFields';
import { PickerField } from '../../frontend/components/forms/PickerField';
import { SwitchRow } from '../../frontend/components/forms/SwitchRow';
import { createMemoryPlatform } from '../support/platform/memoryPlatform';

function renderWithProviders(element: ReactElement) {
  const clock = { getTime: Date.now, getMonotonicTime: Date.now };
  const platform = createMemoryPlatform({ url: 'http://127.0.0.1', clock });
  render(
    <AppProviders platform={platform} Camera={() => null}>
      {element}
    </AppProviders>,
  );
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the date picker returns a calendar date', async () => {
  const onChange = jest.fn();
  renderWithProviders(<DateField label="Date" value="2026-03-01" onChange={onChange} />);
  await pressButton(/^Date: /);
  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith('2026-03-01');
});

test('the time picker returns a 24-hour time', async () => {
  const onChange = jest.fn();
  renderWithProviders(<TimeField label="End" value="17:05" onChange={onChange} />);
  await pressButton(/^End: /);
  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith('17:05');
});

test('a picker search ignores case and diacritics', async () => {
  const names = [...Array.from({ length: 200 }, (_, index) => `Worker ${index}`), 'Şükrü'];
  const options = names.map((name) => ({ value: name, label: name }));
  const onChange = jest.fn();
  renderWithProviders(
    <PickerField label="Person" value={null} options={options} onChange={onChange} />,
  );
  await pressButton('Person');
  fireEvent.changeText(screen.getByLabelText('Search'), 'sukru');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('Şükrü');
});

test('a reason dialog refuses a blank reason', async () => {
  const onConfirm = jest.fn();
  renderWithProviders(
    <ReasonDialog
      isVisible
      title="Reject?"
      confirmLabel="Reject"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  fireEvent.changeText(await screen.findByLabelText('Reason'), '  ');
  await pressButton('Reject');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a press on the label of a switch toggles it', async () => {
  const onChange = jest.fn();
  renderWithProviders(<SwitchRow label="Reminders" value={false} onChange={onChange} />);
  fireEvent.press(await screen.findByText('Reminders'));
  expect(onChange).toHaveBeenCalledWith(true);
});

test("the date picker uses the app's labels", async () => {
  renderWithProviders(<DateField label="Date" value="2026-03-01" onChange={jest.fn()} />);
  await pressButton(/^Date: /);
  expect(await screen.findByLabelText('Type the date')).toBeOnTheScreen();
});

test('a multiline field leaves scrolling to the screen', async () => {
  renderWithProviders(<TextField multiline label="Note" value="" onChange={jest.fn()} />);
  expect(await screen.findByLabelText('Note')).toHaveProp('scrollEnabled', false);
});

test("only iOS, which has no live regions, is told to announce a field's error", async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  renderWithProviders(
    <TextField label="Note" value="" error={{ code: 'Required' }} onChange={jest.fn()} />,
  );
  await screen.findByText('This is required.');
  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? ['This is required.'] : [],
  );
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { installPackage } from '../../../test/phone/installPackage';
import { launchApp, openTab, tap } from '../../../test/phone/screens';
import { changeSettings, restoreSettings, useSettings } from '.';

const slideTo = (value: number) =>
  act(async () => fireEvent(screen.getByLabelText('pace factor'), 'valueChange', value));

async function afterRelaunch() {
  await act(async () => {
    useSettings.setState(useSettings.getInitialState());
    await restoreSettings();
  });
  return useSettings.getState();
}

beforeAll(() => installPackage());

beforeEach(async () => {
  await changeSettings({ units: 'metric', paceFactor: 1 });
  await launchApp();
  await openTab('Settings');
});

test('the choice of units is kept', async () => {
  await tap('Miles and feet', 'radio');
  expect(screen.getByRole('radio', { name: 'Miles and feet' })).toBeChecked();
  expect((await afterRelaunch()).units).toBe('imperial');
});

test('the pace factor steps by 0.05 and shows its effect', async () => {
  await tap('Increase pace factor');
  await tap('Increase pace factor');
  expect(screen.getByText('Pace factor: 1.10')).toBeTruthy();
  expect(screen.getByText(/will show as 4 h 25 min/)).toBeTruthy();
  expect((await afterRelaunch()).paceFactor).toBe(1.1);
});

test.each([
  [0.6, 'Decrease pace factor'],
  [1.6, 'Increase pace factor'],
])("the slider's end at %d is kept, though phones report single precision", async (end, past) => {
  await slideTo(Math.fround(end));
  expect(screen.getByRole('button', { name: past })).toBeDisabled();
  expect((await afterRelaunch()).paceFactor).toBe(end);
});

import type { OfficeSite } from '@crewstamp/core/office';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createTestCompany, type TestCompany } from '../support/company';
import { createJpeg } from '../support/steps/expenses';
import { createMemoryPlatform, type MemoryPlatform } from '../support/platform/memoryPlatform';
import { setMileageRate } from '../support/steps/mileage';
import { encodeDataUri } from '../support/platform/storage';
import { assignWorkOrder } from '../support/steps/schedule';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import { fetchJobReport } from '../support/steps/signOffs';
import { pressButton, renderSynced, storeSession } from './renderFieldApp';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let platform: MemoryPlatform;
let orderId: string;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  site = await company.createSite();
  await setMileageRate(company);
});
afterAll(() => server.close());
beforeEach(async () => {
  const worker = await company.createWorker();
  const order = await assignWorkOrder(company, {
    siteId: site.id,
    assigneeId: worker.id,
    checklist: 'Return the keys',
  });
  orderId = order.id;
  platform = createMemoryPlatform(server);
  storeSession(platform, worker);
  await renderSynced(platform);
});

async function fillNewExpense(): Promise<void> {
  await pressButton(/Move the archive/);
  await pressButton('Add expense');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '12,50');
  fireEvent.changeText(screen.getByLabelText('Supplier'), 'City Fuel');
}

test('a photographed receipt reaches the office', async () => {
  const picture = {
    uri: encodeDataUri(await createJpeg()),
    width: 600,
    height: 800,
    format: 'jpg',
  } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce(picture);
  await fillNewExpense();
  await pressButton('Take photo');
  await screen.findByLabelText('Turn light on');
  fireEvent.press(screen.getAllByLabelText('Take photo').at(-1)!);
  await screen.findByLabelText('View: Receipt photo 1');
  fireEvent.press(await screen.findByRole('button', { name: 'Submit', disabled: false }));

  expect(await screen.findByText(/The office has this expense and its photos/)).toBeOnTheScreen();
});

test('a denied camera offers the gallery', async () => {
  platform.cameraPermission.status = 'Blocked';
  platform.photoSource.galleryFile = await createJpeg();
  await fillNewExpense();
  await pressButton('Take photo');
  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('View: Receipt photo 1')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the typed text', async () => {
  platform.storage.isFull = true;
  await fillNewExpense();

  expect(await screen.findByText(/This phone could not save it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('City Fuel');
});

test('an untouched new expense leaves no draft', async () => {
  await pressButton('Open menu');
  await pressButton('Expenses');
  await pressButton('New expense');
  await screen.findByLabelText('Amount');
  await pressButton('Back');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('an odometer that runs backwards is refused beside its field', async () => {
  await pressButton(/Move the archive/);
  await pressButton('Claim mileage');
  fireEvent.press(await screen.findByRole('radio', { name: 'Odometer' }));
  fireEvent.changeText(screen.getByLabelText('Odometer at start (km)'), '48210');
  fireEvent.changeText(screen.getByLabelText('Odometer at end (km)'), '48190');
  await pressButton('Submit');

  expect(await screen.findByText(/higher than the reading at the start/)).toBeOnTheScreen();
});

async function openSignOff(customerName: string): Promise<void> {
  await pressButton(/Move the archive/);
  await pressButton(/Job sign-off/);
  fireEvent.changeText(await screen.findByLabelText('Customer’s name'), customerName);
}

async function drawSignature(): Promise<void> {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)!.props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { state: State.ACTIVE, x: 60, y: 80 },
      { state: State.END, x: 60, y: 80 },
    ]),
  );
}

function listSignOffControls(): unknown[] {
  return [
    screen.getByRole('checkbox', { name: 'Return the keys' }),
    ...screen.getAllByRole('button', { name: /^(Take photo|Gallery|Remove: .*)$/ }),
    screen.getByLabelText('Notes on the job'),
    screen.getByLabelText('Customer’s name'),
  ];
}

test('a drawn signature reaches the office', async () => {
  await openSignOff('Aoife Byrne');
  await drawSignature();
  await pressButton('Complete order');
  await pressButton('Complete');

  await waitFor(async () => {
    const { signOffs } = await fetchJobReport(company, orderId);
    expect(signOffs[0]?.signature.flat(2)).toEqual([10, 20, 60, 80]);
  });
});

test('a signature locks the checklist, photos, notes and name', async () => {
  platform.photoSource.galleryFile = await createJpeg();
  await openSignOff('Aoife Byrne');
  fireEvent.press(screen.getAllByLabelText('Gallery')[0]!);
  await screen.findByLabelText('Remove: Before photo 1');
  await drawSignature();

  for (const control of listSignOffControls()) expect(control).toBeDisabled();
});

test('clearing the signature unlocks the sign-off', async () => {
  await openSignOff('Aoife Byrne');
  await drawSignature();
  await pressButton('Clear signature');

  for (const control of listSignOffControls()) expect(control).toBeEnabled();
});

test('a missing name can be entered after the signature', async () => {
  await openSignOff('');
  await drawSignature();
  fireEvent.changeText(screen.getByLabelText('Customer’s name'), 'A');

  expect(screen.getByLabelText('Customer’s name')).toBeEnabled();
});

test('the work order list filters by status', async () => {
  await pressButton('Open menu');
  await pressButton('Work orders');
  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));

  expect(await screen.findByText('No orders with this status')).toBeOnTheScreen();
});

test('Settings sends a deletion request', async () => {
  await pressButton('Open menu');
  await pressButton('Settings');
  await pressButton('Request data deletion');
  await pressButton('Send request');

  expect(await screen.findByText('Request sent.')).toBeOnTheScreen();
});

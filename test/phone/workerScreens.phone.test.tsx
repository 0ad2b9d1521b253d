import type { OfficeSite } from '@crewstamp/core/office';
import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { assignWorkOrder } from '../support/assignWorkOrder';
import { createTestCompany, type TestCompany } from '../support/company';
import { createJpeg } from '../support/expenses';
import { createMemoryPlatform, type MemoryPlatform } from '../support/memoryPlatform';
import { encodeDataUri } from '../support/platform/storage';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { pressButton, renderFieldApp } from './renderFieldApp';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let platform: MemoryPlatform;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  site = await company.createSite();
});
afterAll(() => server.close());
beforeEach(async () => {
  const worker = await company.createWorker();
  await assignWorkOrder(company, { siteId: site.id, assigneeId: worker.id });
  platform = createMemoryPlatform(server);
  platform.storage.secrets.set('installId', worker.device.installId).set('token', worker.token);
  renderFieldApp(platform);
  await screen.findByLabelText('Sync: All synced');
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

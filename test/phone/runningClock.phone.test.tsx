import { HOUR_MS } from '@crewstamp/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { systemClock } from '../support/clock';
import { createTestCompany } from '../support/company';
import { createMemoryPlatform } from '../support/platform/memoryPlatform';
import { buildInPunch } from '../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../support/servers/serverProcess';
import { renderFieldApp, storeSession } from './renderFieldApp';

let server: ServerProcess;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

/** An element gets a new props object each time the component that creates it renders. */
function listElementProps(): object[] {
  const elements = [...screen.UNSAFE_getAllByType(View), ...screen.UNSAFE_getAllByType(Text)];
  return elements.map(({ props }) => props);
}

async function waitForTick(): Promise<void> {
  const previousText = screen.getByRole('timer').props.children;
  await waitFor(() => expect(screen.getByRole('timer')).not.toHaveTextContent(previousText));
}

test('a tick of the running clock re-renders only the clock', async () => {
  const company = await createTestCompany(server);
  const worker = await company.createWorker();
  await worker.sendPunches([
    buildInPunch(await company.createSite(), systemClock.getInstant(-HOUR_MS)),
  ]);
  const platform = createMemoryPlatform(server);
  storeSession(platform, worker);
  renderFieldApp(platform);
  await screen.findByText('Start break');
  await screen.findByLabelText('Sync: All synced');
  await waitForTick();
  const previousProps = new Set(listElementProps());

  await waitForTick();

  expect(listElementProps().filter((props) => !previousProps.has(props))).toMatchObject([
    { role: 'timer' },
  ]);
});

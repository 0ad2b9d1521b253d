import type { Route } from '@crewstamp/backend/controllers/route';
import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { ADMINISTRATOR_SAMPLES, OFFICE_READ_SAMPLES, OFFICE_WRITE_SAMPLES } from './officeSamples';
import { PHONE_SAMPLES, UPLOAD_SAMPLES } from './phoneSamples';
import { PUBLIC_SAMPLES } from './publicSamples';
import type { SampleTable } from './sampleRequest';
import { WAGE_READ_SAMPLES, WAGE_WRITE_SAMPLES } from './wageSamples';

type PermittedCaller =
  'anonymous' | 'worker' | 'handoverToken' | 'administrator' | 'readWriteKey' | 'readOnlyKey';

export interface RouteSample {
  /** `METHOD /path`. */
  name: string;
  route: Route;
  /** The first is the route's usual caller. */
  permittedCallers: [PermittedCaller, ...PermittedCaller[]];
  buildRequest: SampleTable[string];
}

/** Stated here, and never read from `route.access`, so that a wrong declaration fails a test. */
const EXPECTED_ACCESS: [SampleTable, RouteSample['permittedCallers']][] = [
  [PUBLIC_SAMPLES, ['anonymous']],
  [PHONE_SAMPLES, ['worker']],
  [UPLOAD_SAMPLES, ['worker', 'handoverToken']],
  [ADMINISTRATOR_SAMPLES, ['administrator']],
  [OFFICE_WRITE_SAMPLES, ['administrator', 'readWriteKey']],
  [WAGE_WRITE_SAMPLES, ['administrator', 'readWriteKey']],
  [OFFICE_READ_SAMPLES, ['administrator', 'readWriteKey', 'readOnlyKey']],
  [WAGE_READ_SAMPLES, ['administrator', 'readWriteKey', 'readOnlyKey']],
];

export function getRouteName({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path}`;
}

function getRoute(name: string): Route {
  const route = ROUTES.find((candidate) => getRouteName(candidate) === name);
  if (!route) throw new Error(`ROUTES has no route for the sample "${name}"`);
  return route;
}

export const ROUTE_SAMPLES: RouteSample[] = EXPECTED_ACCESS.flatMap(([table, permittedCallers]) =>
  Object.entries(table).map(([name, buildRequest]) => ({
    name,
    route: getRoute(name),
    permittedCallers,
    buildRequest,
  })),
);

export const PROTECTED_SAMPLES = ROUTE_SAMPLES.filter(
  ({ permittedCallers }) => !permittedCallers.includes('anonymous'),
);

export const READ_SAMPLES = PROTECTED_SAMPLES.filter(({ route }) => route.method === 'get');

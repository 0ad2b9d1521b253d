import type { Operation } from '../operation';
import type { Phone } from '../phone';
import { forwardRequest, type InFlightRequest } from '../transport';
import type { World } from '../world';

type RequestHandler = (
  request: InFlightRequest,
  phone: Phone,
  world: World,
) => Promise<void> | void;

const HTML_PAGE = '<!doctype html><title>Guest Wi-Fi</title>';

/** Takes any of the phone's requests, not the oldest, so that they are reordered. */
function defineRequestOperation(
  name: string,
  weight: number,
  handleRequest: RequestHandler,
): Operation {
  return {
    name: `request: ${name}`,
    weight,
    isEnabled: ({ requests }) => requests.length > 0,
    run(phone, world) {
      const [request] = phone.requests.splice(
        world.random.getInteger(0, phone.requests.length - 1),
        1,
      );
      return handleRequest(request!, phone, world);
    },
  };
}

export const deliverRequest = defineRequestOperation('delivered', 300, async (request) =>
  request.resolve(await forwardRequest(request)),
);

export const requestFaults: Operation[] = [
  deliverRequest,
  defineRequestOperation('dropped', 6, (request) => request.reject()),
  defineRequestOperation('reply dropped', 10, async (request) => {
    await forwardRequest(request);
    request.reject();
  }),
  defineRequestOperation('delivered, and repeated later', 8, async (request, phone) => {
    phone.requests.push(request);
    request.resolve(await forwardRequest(request));
  }),
  defineRequestOperation('timed out, and delivered later', 6, (request, phone) => {
    phone.requests.push(request);
    request.reject();
  }),
  defineRequestOperation('reply delayed', 10, async (request, phone) => {
    phone.requests.push({ ...request, delayedReply: await forwardRequest(request) });
  }),
  defineRequestOperation('answered by a Wi-Fi portal', 4, (request) =>
    request.resolve({ status: 200, headers: {}, data: HTML_PAGE }),
  ),
  defineRequestOperation('refused by a proxy', 4, (request, _phone, { random }) =>
    request.resolve({
      status: random.pickItem([302, 400, 401, 403, 404, 408, 413, 429, 502, 503, 511]),
      headers: { 'retry-after': random.pickItem(['', '120']) },
      data: HTML_PAGE,
    }),
  ),
];

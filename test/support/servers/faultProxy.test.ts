import { expect } from 'vitest';
import { buildInPunch } from '../steps/punches';
import { test } from '../serverTest';

test('a fault applies to the given number of requests', async ({ server }) => {
  server.proxy.injectFault('GET /health', { type: 'Fail', status: 503, retryAfterSeconds: 7 }, 1);
  expect(await server.http.get('/health')).toMatchObject({
    status: 503,
    headers: { 'retry-after': '7' },
  });
  expect((await server.http.get('/health')).status).toBe(200);
});

test('a refused request does not reach the server', async ({ server, worker, site }) => {
  server.proxy.injectFault('POST /punches', { type: 'Refuse' });
  await expect(
    worker.sendPunches([buildInPunch(site, server.clock.getInstant())]),
  ).rejects.toThrow();
  expect((await worker.getState()).entries).toEqual([]);
});

test('a request whose reply is dropped has been processed', async ({ server, worker, site }) => {
  server.proxy.injectFault('POST /punches', { type: 'DropReply' });
  await expect(
    worker.sendPunches([buildInPunch(site, server.clock.getInstant())]),
  ).rejects.toThrow();
  expect((await worker.getState()).entries).toHaveLength(1);
});

test('a captive portal answers 200 with HTML', async ({ server }) => {
  server.proxy.injectFault('*', { type: 'CaptivePortal' });
  expect(await server.http.get('/health')).toMatchObject({
    status: 200,
    headers: { 'content-type': 'text/html' },
  });
});

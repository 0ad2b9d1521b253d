import type { SampleTable } from './sampleRequest';

export const PUBLIC_SAMPLES: SampleTable = {
  'GET /health': () => ({}),
  'GET /api/v1/openapi.json': () => ({}),
  'GET /tiles/:z/:x/:y.png': ({ secrets }) => ({
    params: [12, 2200, 1343],
    query: { key: secrets.tileKey },
  }),
  'GET /device/status': ({ worker }) => ({ query: { code: worker.device.code } }),
  'POST /device/join': ({ secrets: { joinCode } }) => ({
    body: { installId: 'a'.repeat(64), joinCode, name: 'Van' },
  }),
  'GET /auth/sign-in': ({ secrets }) => ({
    query: { ...secrets.authorizationQuery, language: 'de' },
  }),
  'POST /auth/sign-in': ({ secrets, worker: { email, password } }) => ({
    query: secrets.authorizationQuery,
    body: { email, password },
  }),
  'POST /auth/token': ({ secrets }) => ({ body: secrets.tokenRequest }),
  'GET /auth/forgot-password': () => ({}),
  'POST /auth/forgot-password': ({ worker: { email } }) => ({ body: { email } }),
  'GET /auth/set-password': ({ secrets }) => ({ query: { key: secrets.passwordLinkKey } }),
  'POST /auth/set-password': ({ secrets }) => ({
    query: { key: secrets.passwordLinkKey },
    body: { password: 'another long password' },
  }),
  'GET /auth/fonts/:weight.ttf': () => ({ params: ['bold'] }),
  'POST /api/v1/session': ({ company: { administrator }, ids }) => ({
    body: { email: administrator.email, password: administrator.password, companyId: ids.company },
  }),
};

import { HOUR_MS } from '@crewstamp/core';
import type { Invitation, OfficeSite } from '@crewstamp/core/office';
import { createBillingSteps } from '../steps/billing';
import { createTestCompany, type TestCompany, type TestWorker } from '../company';
import { buildCorrectedTime, sendCorrectionRequest } from '../steps/corrections';
import { createCrewJob } from '../steps/crews';
import { buildExpense, createJpeg, submitWithPhotos } from '../steps/expenses';
import { START_INSTANT, type FakeServer } from '../servers/fakeServer';
import { readBody } from '../httpClient';
import { setMileageRate } from '../steps/mileage';
import { approveClean, closePeriod, FIRST_WEEK, getJuneTimes, setPayRules } from '../steps/payroll';
import { createJoinCode, createPendingDevice } from '../steps/pendingDevices';
import { requestDeletion } from '../steps/privacy';
import { buildInPunch, createId, punchShift } from '../steps/punches';
import { buildAuthorizationRequest, readRedirectParameters } from '../signIn';
import { buildSignOff, deliverSignOff } from '../steps/signOffs';

export type Seed = Awaited<ReturnType<typeof seedCompany>>;

async function createRecord({ http }: TestCompany, path: string, body?: object): Promise<string> {
  return (await readBody(http.post<{ id: string }>(`/api/v1/${path}`, body))).id;
}

/** The first week of June is paid. The second has approved time and two unapproved entries. */
async function seedTime(company: TestCompany, site: OfficeSite, worker: TestWorker) {
  await setPayRules(company, { preset: 'US' });
  await punchShift(worker, site, getJuneTimes(1, '08:00', '16:00'));
  await approveClean(company);
  const payrollBatch = await closePeriod(company, FIRST_WEEK);
  await punchShift(worker, site, getJuneTimes(8, '08:00', '16:00'));
  await approveClean(company);

  const secondSite = await company.createSite({ name: `${site.name} 2`, clientId: site.clientId });
  await punchShift(worker, secondSite, getJuneTimes(9, '08:00', '10:00'));
  const rejectedPunch = buildInPunch(site, START_INSTANT, { siteToken: 'unknown' });
  await worker.sendPunches([rejectedPunch]);
  return {
    payrollBatch: payrollBatch.id,
    entry: await punchShift(worker, site, getJuneTimes(9, '13:00', '15:00')),
    rejectedPunch: rejectedPunch.id,
    correctionRequest: await sendCorrectionRequest(
      worker,
      buildCorrectedTime(site, '08:00', '09:00'),
    ),
  };
}

async function seedMoney(company: TestCompany, site: OfficeSite, worker: TestWorker) {
  const billing = createBillingSteps(company, site, worker);
  await billing.setRate(4000);
  await billing.addExpense();
  const expense = await submitWithPhotos(
    worker,
    buildExpense(site.clientId, START_INSTANT, { supplier: `${company.name} Fuel` }),
  );
  const incompleteExpense = buildExpense(site.clientId, START_INSTANT, { amountMinor: 990 });
  await readBody(worker.http.post('/expenses', incompleteExpense));
  return {
    statement: (await billing.issueStatement({ to: FIRST_WEEK.to })).id,
    mileageRate: (await setMileageRate(company)).id,
    expense: expense.id,
    receiptPhoto: expense.photoIds[0]!,
    incompleteExpense: incompleteExpense.id,
    missingPhoto: incompleteExpense.photoIds[0]!,
  };
}

async function createSecrets(
  server: FakeServer,
  { http }: TestCompany,
  worker: TestWorker,
  inviteeId: string,
) {
  const { path, codeVerifier } = buildAuthorizationRequest(worker.device.code);
  const { email, password } = worker;
  const { code } = readRedirectParameters(await server.http.postForm(path, { email, password }));
  const { setupUrl } = await readBody(
    http.post<Invitation>(`/api/v1/people/${inviteeId}/invitation`, { sendEmail: false }),
  );
  return {
    authorizationQuery: Object.fromEntries(new URL(path, server.url).searchParams),
    tokenRequest: { code, codeVerifier, installId: worker.device.installId },
    passwordLinkKey: new URL(setupUrl).searchParams.get('key'),
    joinCode: await createJoinCode({ http }),
    tileKey: (await worker.getState()).tileKey,
  };
}

/** Creates a company with one record of each kind. The records' names start with `name`. */
export async function seedCompany(server: FakeServer, name: string) {
  const company = await createTestCompany(server, { name });
  const client = await company.createClient({ name: `${name} Client` });
  const site = await company.createSite({ name: `${name} Depot`, clientId: client.id });
  const worker = await company.createWorker({ displayName: `${name} Lead` });
  const member = await company.createPerson({ displayName: `${name} Member` });
  const job = await createCrewJob(company, site, worker, [member], {
    title: `${name} Move`,
    endAt: server.clock.getInstant(4 * HOUR_MS),
  });
  const signOff = await deliverSignOff(
    worker,
    buildSignOff(job.getOrderId(worker), { customerName: `${name} Customer` }),
  );
  const webhookId = await createRecord(company, 'webhooks', { url: `${server.url}/${name}` });
  const deletionRequestId = await requestDeletion(worker);

  const ids = {
    company: company.id,
    client: client.id,
    site: site.id,
    worker: worker.id,
    member: member.id,
    device: worker.device.id,
    pendingDevice: (await createPendingDevice(company, `${name} Phone`)).id,
    job: job.id,
    order: job.getOrderId(worker),
    memberOrder: job.getOrderId(member),
    signOff: signOff.id,
    signOffPhoto: signOff.photos[0]!.id,
    deletionRequest: deletionRequestId,
    apiKey: await createRecord(company, 'api-keys', { name: `${name} Payroll` }),
    webhook: webhookId,
    delivery: await createRecord(company, `webhooks/${webhookId}/test`),
    ...(await seedTime(company, site, worker)),
    ...(await seedMoney(company, site, worker)),
  };
  return {
    company,
    site,
    worker,
    ids,
    /** For a request that creates a record under an id that the caller chooses. */
    unusedId: createId(),
    serverUrl: server.url,
    jpeg: await createJpeg({ width: 40, height: 40 }),
    secrets: await createSecrets(server, company, worker, member.id),
  };
}

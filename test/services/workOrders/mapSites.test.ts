import { expect } from 'vitest';
import { selectMapSites } from '../../../frontend/hooks/worker/sites/useMapSites';
import { getRecords, scanSiteCode, test } from '../../support/phoneTest';
import { createWorkOrder } from '../../support/steps/workOrders';

test('the map classifies each site by assignment', async ({
  server,
  company,
  phone,
  site,
  person,
}) => {
  const otherSite = await company.createSite();
  const assignedSite = await company.createSite();
  await createWorkOrder(server, assignedSite, person);
  await scanSiteCode(phone, 'In', site);
  await phone.sync.runNow();
  expect(selectMapSites(getRecords(phone))).toMatchObject([
    { id: site.id, assignment: 'ClockedIn' },
    { id: assignedSite.id, assignment: 'Assigned' },
    { id: otherSite.id, assignment: 'Other' },
  ]);
});

import type { Device, OfficeSite } from '@crewstamp/core/office';
import type { TestPerson } from '../../../support/company';
import { readBody } from '../../../support/httpClient';
import type { Operation } from '../operation';
import type { World } from '../world';

async function setActive(
  { office, ledger }: World,
  person: TestPerson,
  active: boolean,
): Promise<void> {
  if (!active) ledger.deactivatedUserIds.push(person.id);
  await readBody(office.patch(`/api/v1/people/${person.id}`, { active }));
  person.active = active;
}

export const revocationFaults: Operation[] = [
  {
    name: 'office: revoke a device',
    weight: 0.3,
    isEnabled: ({ device }) => device?.status === 'Registered',
    async run(phone, { office }) {
      phone.device = await readBody(
        office.patch<Device>(`/api/v1/devices/${phone.device!.id}`, { status: 'Revoked' }),
      );
    },
  },
  {
    name: 'office: deactivate a person',
    weight: 0.4,
    isEnabled: (_phone, { people }) => people.every(({ active }) => active),
    run: (_phone, world) => setActive(world, world.random.pickItem(world.people), false),
  },
  {
    name: 'office: reactivate a person',
    weight: 0.8,
    isEnabled: (_phone, { people }) => people.some(({ active }) => !active),
    run: (_phone, world) =>
      setActive(
        world,
        world.people.find(({ active }) => !active)!,
        true,
      ),
  },
  {
    // `world.sites` keeps the old token, as a poster does. Punches with it are rejected.
    name: "office: replace a site's token",
    weight: 0.1,
    async run(_phone, { office, random, sites }) {
      await readBody(office.post(`/api/v1/sites/${random.pickItem(sites).id}/replace-token`));
    },
  },
  {
    name: 'office: print the current site codes',
    weight: 0.5,
    async run(_phone, world) {
      world.sites = await Promise.all(
        world.sites.map(({ id }) => readBody(world.office.get<OfficeSite>(`/api/v1/sites/${id}`))),
      );
    },
  },
];

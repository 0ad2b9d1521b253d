import { findOpenEntry, formatSiteCode, type ClockState } from '@crewstamp/core';
import { selectActiveSites, selectSitesById } from '../../../../frontend/services/store/selectors';
import { selectClockState, selectEntries } from '../../../../frontend/services/time/entries';
import {
  clockOutAway,
  clockOutForgotten,
  endDay,
  punchAtSite,
  resumeWork,
  startBreak,
  type SiteProof,
} from '../../../../frontend/services/time/punchActions';
import type { PunchOutcome } from '../../../../frontend/services/time/recordPunches';
import { recognizeSiteCode } from '../../../../frontend/services/time/siteCodes';
import { getPunchKey } from '../ledger';
import { defineUserAction, type Operation } from '../operation';
import { getRecords, type Phone } from '../phone';
import type { World } from '../world';

interface PunchAction extends Omit<Operation, 'run'> {
  /** Resolves to the outcome of each punch that it attempts. */
  punch(phone: Phone, world: World): Promise<PunchOutcome | PunchOutcome[]>;
}

function getClockState(phone: Phone): ClockState {
  return selectClockState(getRecords(phone), phone.clock.getTime());
}

const isClockedIn = (phone: Phone): boolean => getClockState(phone).status === 'ClockedIn';
const isOnBreak = (phone: Phone): boolean => getClockState(phone).status === 'OnBreak';
export const hasSites = (phone: Phone): boolean => selectActiveSites(getRecords(phone)).length > 0;

/** Enters each punch that the user sees confirmed in the ledger. */
function definePunchAction({ punch, ...operation }: PunchAction): Operation {
  return defineUserAction({
    ...operation,
    async run(phone, world) {
      const { app } = phone;
      const { userId } = getRecords(phone);
      for (const outcome of [await punch(phone, world)].flat()) {
        if (outcome.result !== 'Recorded' || app.isKilled) continue;
        const { id } = outcome.punch;
        const entries = selectEntries(app.recordStore.getRecords(userId));
        world.ledger.punchKeysById.set(id, getPunchKey(userId, outcome.punch));
        world.ledger.closedEntries.push(...entries.filter(({ outPunchId }) => outPunchId === id));
      }
    },
  });
}

/** Clocks in, clocks out or switches sites, as the clock state allows. */
async function presentProof(
  phone: Phone,
  { random }: World,
  proof: SiteProof,
): Promise<PunchOutcome[]> {
  const { app } = phone;
  const state = getClockState(phone);
  if (state.status !== 'ClockedIn') return [await punchAtSite(app, { direction: 'In', proof })];
  if (state.entry.siteId === proof.site.id)
    return [await punchAtSite(app, { direction: 'Out', proof })];

  const outcome = await punchAtSite(app, {
    direction: random.pickItem(['OutHere', 'Switch']),
    proof,
  });
  if (outcome.result !== 'Recorded' || outcome.punch.type === 'Out') return [outcome];
  // The confirmation of a switch names its In, and stands for its Out too.
  const outPunch = { ...outcome.punch, id: `before ${outcome.punch.id}`, type: 'Out' } as const;
  return [{ ...outcome, punch: outPunch }, outcome];
}

export function createPositionProof(phone: Phone, { random, sites }: World): SiteProof {
  const site = selectSitesById(getRecords(phone)).get(random.pickItem(sites).id)!;
  return { site, method: random.pickItem(['GPS', 'Manual']), position: { ...site, accuracyM: 10 } };
}

export const punchActions: Operation[] = [
  definePunchAction({
    name: 'read a QR code or NFC tag',
    weight: 25,
    async punch(phone, world) {
      const site = world.random.pickItem(world.sites);
      const method = world.random.pickItem(['QR', 'NFC'] as const);
      const { app } = phone;
      app.platform.locator.setPosition(site);
      app.punchLocator.startLocating();
      const code = await recognizeSiteCode(app, [formatSiteCode(site.siteToken)]);
      return code && !app.isKilled ? presentProof(phone, world, { ...code, method }) : [];
    },
  }),
  definePunchAction({
    name: 'punch by position',
    weight: 8,
    isEnabled: hasSites,
    punch: (phone, world) => presentProof(phone, world, createPositionProof(phone, world)),
  }),
  definePunchAction({
    name: 'double tap',
    weight: 3,
    isEnabled: hasSites,
    punch(phone, world) {
      const direction = isClockedIn(phone) ? 'OutHere' : 'In';
      const request = { direction, proof: createPositionProof(phone, world) } as const;
      return Promise.all([punchAtSite(phone.app, request), punchAtSite(phone.app, request)]);
    },
  }),
  definePunchAction({
    name: 'clock out while the phone says Off',
    weight: 2,
    isEnabled: (phone) => hasSites(phone) && getClockState(phone).status === 'Off',
    punch: (phone, world) =>
      punchAtSite(phone.app, { direction: 'Out', proof: createPositionProof(phone, world) }),
  }),
  definePunchAction({
    name: 'start a break',
    weight: 8,
    isEnabled: isClockedIn,
    punch: ({ app }) => startBreak(app),
  }),
  definePunchAction({
    name: 'resume work',
    weight: 30,
    isEnabled: isOnBreak,
    punch: ({ app }) => resumeWork(app),
  }),
  defineUserAction({
    name: 'end the day',
    weight: 5,
    isEnabled: isOnBreak,
    run: ({ app }) => endDay(app),
  }),
  definePunchAction({
    name: 'clock out away from site',
    weight: 2,
    isEnabled: isClockedIn,
    punch: ({ app }) => clockOutAway(app, 'Left with the van'),
  }),
  definePunchAction({
    name: 'report a forgotten clock-out',
    weight: 2,
    isEnabled: isClockedIn,
    punch(phone, { random }) {
      const { startAt } = findOpenEntry(selectEntries(getRecords(phone)))!;
      const elapsedMs = Math.max(0, phone.clock.getTime() - Date.parse(startAt));
      return clockOutForgotten(phone.app, phone.clock.getInstant(-random.getInteger(0, elapsedMs)));
    },
  }),
];

import { getCyclicItem } from '../seeding/random';
import type { CrewKey } from './people';
import type { SiteKey } from './sites';

/** Times are hours after local midnight. A night shift ends after 24. */
export interface Job {
  siteKey: SiteKey;
  title: string;
  description: string;
  checklist?: string;
  contactNotes: string;
  startHour: number;
  endHour: number;
  breakHour?: number;
}

const JOBS = {
  officeClean: {
    siteKey: 'dockHouse',
    startHour: 8,
    endHour: 12,
    title: 'Office clean, floors 2 to 4',
    description: 'Desks, kitchens and washrooms. Leave the whiteboards as they are.',
    contactNotes: 'Ask for Aoife at reception. She has the lift pass.',
  },
  tenancyClean: {
    siteKey: 'mews',
    startHour: 12.5,
    endHour: 16.5,
    breakHour: 14,
    title: 'End-of-tenancy clean',
    description: 'Two bedrooms. Oven, fridge and inside windows are included.',
    checklist: 'Oven and fridge\nInside windows\nRubbish removed\nKeys back in the lockbox',
    contactNotes: 'The keys are in the lockbox by the side gate.',
  },
  shelving: {
    siteKey: 'studio',
    startHour: 9,
    endHour: 15,
    breakHour: 12,
    title: 'Assemble desks and shelving',
    description: 'Follow the floor plan on the door. Fix tall units to the wall.',
    checklist: 'Desks assembled\nTall units fixed to the wall\nPackaging removed',
    contactNotes: 'Conor from facilities signs the work off.',
  },
  packOffice: {
    siteKey: 'chambers',
    startHour: 8,
    endHour: 12,
    title: 'Pack and load case files',
    description: 'Seal and number every crate. The files must stay in shelf order.',
    contactNotes: 'The loading bay is on Montague Lane. Ring for Mr Devlin.',
  },
  unloadArchive: {
    siteKey: 'archive',
    startHour: 12.5,
    endHour: 16.5,
    breakHour: 13.5,
    title: 'Unload and shelve crates',
    description: 'Rows C to F. Take the empty crates back to the van.',
    contactNotes: 'Height limit 3.2 m at the gate.',
  },
  flatMove: {
    siteKey: 'lofts',
    startHour: 8,
    endHour: 16,
    breakHour: 12,
    title: 'Move a two-bedroom flat',
    description: 'Fourth floor, with a piano. Pad the lift before you start.',
    contactNotes: 'The lift is booked with the concierge.',
  },
  depotMove: {
    siteKey: 'depot',
    startHour: 7,
    endHour: 16,
    breakHour: 11.5,
    title: 'Relocate racking to bay 2',
    description: 'Dismantle, move and rebuild. Safety boots and hi-vis are required.',
    contactNotes: 'Sign in at the gatehouse.',
  },
  marketClean: {
    siteKey: 'market',
    startHour: 5.75,
    endHour: 9,
    title: 'Shop floor before opening',
    description: 'Scrub the aisles and wipe the chillers. Put the wet-floor signs out.',
    contactNotes: 'The night manager opens the side door.',
  },
  stairwells: {
    siteKey: 'court',
    startHour: 9,
    endHour: 14.25,
    breakHour: 11,
    title: 'Stairwells and bin store',
    description: 'Blocks A and B. Report any broken lights.',
    contactNotes: 'The caretaker lives in flat 1.',
  },
  hotelRooms: {
    siteKey: 'hotel',
    startHour: 5.75,
    endHour: 14.25,
    title: 'Lobby and guest rooms',
    description: 'The lobby first, then the rooms on the housekeeping list.',
    contactNotes: 'The staff entrance is in the lane.',
  },
  surgeryClean: {
    siteKey: 'surgery',
    startHour: 13.75,
    endHour: 22.25,
    title: 'Treatment rooms',
    description: 'Disinfect each room after its last patient, and initial the door sheet.',
    contactNotes: 'Nurse Okafor has the store key.',
  },
  eveningOffices: {
    siteKey: 'studio',
    startHour: 13.75,
    endHour: 22.25,
    breakHour: 15.25,
    title: 'Canteen and meeting rooms',
    description: 'The canteen after lunch, the meeting rooms once they are free.',
    contactNotes: 'Security locks up. Tell them when you leave.',
  },
  nightWards: {
    siteKey: 'clinic',
    startHour: 21.75,
    endHour: 30.25,
    title: 'Night clean, wards 1 to 3',
    description: 'Use the colour-coded cloths. No machines near the bedrooms.',
    contactNotes: 'Report to the night porter.',
  },
  nightKitchen: {
    siteKey: 'hotel',
    startHour: 21.75,
    endHour: 30.25,
    title: 'Kitchen deep clean',
    description: 'Degrease the hoods, ranges and floors before the breakfast shift.',
    contactNotes: 'The duty manager turns the gas off.',
  },
  windows: {
    siteKey: 'chambers',
    startHour: 10,
    endHour: 15,
    title: 'Outside windows',
    description: 'Front and rear, by pole. Cone off the footpath.',
    contactNotes: 'The outside tap is in the basement yard.',
  },
} satisfies Record<string, Job>;

interface RosterEntry {
  /** One list of jobs a day, in rotation. A job that starts as another ends is a site switch. */
  rotation: Job[][];
  /** 0 is Sunday. */
  weekdaysOff: number[];
  /** Everyone with the same lead works each job as one crew. */
  leadKey?: CrewKey;
}

const CLEANING_CREW: RosterEntry = {
  rotation: [[JOBS.officeClean, JOBS.tenancyClean]],
  weekdaysOff: [0, 6],
  leadKey: 'marta',
};
const ARCHIVE_MOVE = [JOBS.packOffice, JOBS.unloadArchive];
const FIRST_VAN: RosterEntry = {
  rotation: [ARCHIVE_MOVE, [JOBS.flatMove], [JOBS.depotMove]],
  weekdaysOff: [0, 1],
  leadKey: 'cian',
};
const SECOND_VAN: RosterEntry = {
  rotation: [[JOBS.depotMove], ARCHIVE_MOVE, [JOBS.flatMove]],
  weekdaysOff: [0, 6],
  leadKey: 'thiago',
};

/** The early, late and night shifts overlap, so that someone is clocked in at any hour. */
const ROSTER: Record<CrewKey, RosterEntry> = {
  marta: CLEANING_CREW,
  irina: CLEANING_CREW,
  sean: CLEANING_CREW,
  tunde: { rotation: [[JOBS.shelving]], weekdaysOff: [0, 2, 4, 6] },
  cian: FIRST_VAN,
  andrei: FIRST_VAN,
  thiago: SECOND_VAN,
  darragh: SECOND_VAN,
  lucia: { rotation: [[JOBS.marketClean, JOBS.stairwells]], weekdaysOff: [0, 1] },
  oksana: { rotation: [[JOBS.hotelRooms]], weekdaysOff: [2, 3] },
  priya: { rotation: [[JOBS.surgeryClean]], weekdaysOff: [3, 4] },
  samir: { rotation: [[JOBS.eveningOffices]], weekdaysOff: [0, 6] },
  grace: { rotation: [[JOBS.nightWards]], weekdaysOff: [1, 2] },
  pawel: { rotation: [[JOBS.nightKitchen]], weekdaysOff: [3, 4] },
  jonas: { rotation: [[JOBS.windows]], weekdaysOff: [0, 1, 3, 5, 6] },
};

export function getJobs(crewKey: CrewKey, day: Date): Job[] {
  return getCyclicItem(ROSTER[crewKey].rotation, day.getDate());
}

export function isDayOff(crewKey: CrewKey, day: Date): boolean {
  return ROSTER[crewKey].weekdaysOff.includes(day.getDay());
}

export function getLeadKey(crewKey: CrewKey): CrewKey | undefined {
  return ROSTER[crewKey].leadKey;
}

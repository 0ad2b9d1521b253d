import { getCyclicItem } from '../seeding/random';
import { JOBS, type Job } from './jobs';
import type { CrewKey } from './people';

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

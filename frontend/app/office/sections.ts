import { clientsSection } from './clients';
import { devicesSection } from './devices';
import { peopleSection } from './people';
import type { SectionGroup } from './shell/section';
import { sitesSection } from './sites';
import { timeEntriesSection } from './timeEntries';

/** The drawer, from top to bottom. /office opens the first section. */
export const SECTION_GROUPS: SectionGroup[] = [
  {
    headingKey: 'office:groups.hours',
    sections: [timeEntriesSection],
  },
  {
    headingKey: 'office:groups.team',
    sections: [peopleSection, devicesSection],
  },
  {
    headingKey: 'office:groups.jobs',
    sections: [clientsSection, sitesSection],
  },
];

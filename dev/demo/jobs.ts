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

export const JOBS = {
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

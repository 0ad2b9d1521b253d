import type { NewCompany, NewPerson } from '@crewstamp/core/office';

export const DEMO_PASSWORD = 'crewstamp-demo';
export const EMAIL_DOMAIN = 'liffey.example';
export const ADMINISTRATOR_NAME = 'Niamh Gallagher';

export const DEMO_COMPANY: NewCompany = {
  name: 'Liffey Move & Clean',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  currency: 'EUR',
  adminEmail: `niamh@${EMAIL_DOMAIN}`,
};

type CrewMember = Pick<NewPerson, 'displayName' | 'language' | 'firm'> & { deviceName: string };

/** The key is the local part of the e-mail address. A member with a `firm` is a subcontractor. */
const CREW = {
  marta: { displayName: 'Marta Kowalska', deviceName: 'Pixel 7a' },
  tunde: { displayName: 'Tunde Adeyemi', deviceName: 'iPhone 14', firm: 'Adeyemi Fit-Out' },
  cian: { displayName: 'Cian O’Sullivan', deviceName: 'Galaxy A54' },
  andrei: { displayName: 'Andrei Munteanu', deviceName: 'Redmi Note 12', language: 'ro' },
  thiago: { displayName: 'Thiago Araújo', deviceName: 'Moto G84', language: 'pt-BR' },
  darragh: { displayName: 'Darragh Byrne', deviceName: 'iPhone 12' },
  lucia: { displayName: 'Lucía Fernández', deviceName: 'iPhone SE', language: 'es' },
  oksana: { displayName: 'Oksana Hrytsenko', deviceName: 'Galaxy A34', language: 'uk' },
  priya: { displayName: 'Priya Nair', deviceName: 'OnePlus Nord 3' },
  samir: { displayName: 'Samir Haddad', deviceName: 'Galaxy S21' },
  grace: { displayName: 'Grace Moyo', deviceName: 'Nokia G42' },
  pawel: { displayName: 'Paweł Zieliński', deviceName: 'Pixel 6', language: 'pl' },
  jonas: {
    displayName: 'Jonas Weber',
    deviceName: 'Fairphone 5',
    language: 'de',
    firm: 'Clearview Windows',
  },
  irina: { displayName: 'Irina Popescu', deviceName: 'Galaxy A15', language: 'ro' },
  sean: { displayName: 'Seán Doyle', deviceName: 'iPhone 11' },
} satisfies Record<string, CrewMember>;

export type CrewKey = keyof typeof CREW;
export const CREW_KEYS = Object.keys(CREW) as CrewKey[];

/** The simulation makes no punch for these people and their crews from the day of seeding on. */
export const TEST_LOGIN_KEYS: readonly CrewKey[] = ['marta', 'tunde'];

export function getCrewMember(key: CrewKey): { person: NewPerson; deviceName: string } {
  const { deviceName, ...fields }: CrewMember = CREW[key];
  const staffNumber = 101 + CREW_KEYS.indexOf(key);
  return {
    deviceName,
    person: {
      ...fields,
      email: `${key}@${EMAIL_DOMAIN}`,
      // A range that is reserved for fiction.
      phone: `+447700900${staffNumber}`,
      role: fields.firm ? 'Subcontractor' : 'Worker',
      payrollNumber: fields.firm ? null : `${staffNumber}`,
    },
  };
}

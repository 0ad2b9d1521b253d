import type { NewSite } from '@crewstamp/core/office';

/** Invented clients on real streets of Dublin. */
export const SITES = {
  dockHouse: {
    clientName: 'Tidewater Software',
    name: 'Dock House',
    address: '12 Lime Street, Dublin 2',
    lat: 53.3453,
    lng: -6.2442,
    radiusM: 150,
  },
  studio: {
    clientName: 'Tidewater Software',
    name: 'Barrow Street Studio',
    address: '30 Barrow Street, Dublin 4',
    lat: 53.3388,
    lng: -6.2368,
    radiusM: 120,
  },
  chambers: {
    clientName: 'Ashgrove Legal',
    name: 'Harcourt Chambers',
    address: '24 Harcourt Street, Dublin 2',
    lat: 53.3355,
    lng: -6.2633,
    radiusM: 100,
  },
  archive: {
    clientName: 'Ashgrove Legal',
    name: 'Hanover Quay Archive',
    address: '8 Hanover Quay, Dublin 2',
    lat: 53.3439,
    lng: -6.2342,
    radiusM: 150,
  },
  clinic: {
    clientName: 'Eccles Park Health',
    name: 'Eccles Park Clinic',
    address: '41 Eccles Street, Dublin 7',
    lat: 53.3588,
    lng: -6.2668,
    radiusM: 200,
  },
  surgery: {
    clientName: 'Eccles Park Health',
    name: 'Mountjoy Surgery',
    address: '17 Mountjoy Square, Dublin 1',
    lat: 53.3566,
    lng: -6.2568,
    radiusM: 100,
  },
  lofts: {
    clientName: 'Rowan Lettings',
    name: 'Smithfield Lofts',
    address: '5 Smithfield Square, Dublin 7',
    lat: 53.3494,
    lng: -6.2783,
    radiusM: 150,
  },
  court: {
    clientName: 'Rowan Lettings',
    name: 'Portobello Court',
    address: '22 Lennox Street, Dublin 8',
    lat: 53.3312,
    lng: -6.2668,
    radiusM: 120,
  },
  mews: {
    clientName: 'Rowan Lettings',
    name: 'Baggot Mews',
    address: '63 Baggot Street Lower, Dublin 2',
    lat: 53.3352,
    lng: -6.2472,
    radiusM: 100,
  },
  hotel: {
    clientName: 'Marlow Hotels',
    name: 'The Marlow Hotel',
    address: '90 Middle Abbey Street, Dublin 1',
    lat: 53.3485,
    lng: -6.2617,
    radiusM: 120,
  },
  market: {
    clientName: 'Greenway Grocers',
    name: 'Thomas Street Market',
    address: '56 Thomas Street, Dublin 8',
    lat: 53.343,
    lng: -6.279,
    radiusM: 100,
  },
  depot: {
    clientName: 'Greenway Grocers',
    name: 'East Wall Depot',
    address: '3 East Road, Dublin 3',
    lat: 53.3535,
    lng: -6.2324,
    radiusM: 250,
  },
} satisfies Record<string, Omit<NewSite, 'clientId'> & { clientName: string }>;

export type SiteKey = keyof typeof SITES;
export const SITE_KEYS = Object.keys(SITES) as SiteKey[];

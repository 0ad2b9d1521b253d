import type { Coordinates, Role } from '@crewstamp/core';

// What the dev server offers to the simulator panel.

export const DEV_PATHS = {
  demo: '/dev/demo',
  devices: '/dev/devices',
  inbox: '/dev/inbox',
  receipt: '/dev/receipt.jpg',
  sms: '/dev/sms',
};

export interface TestLogin {
  displayName: string;
  role: Role;
  email: string;
  password: string;
}

export interface DemoSite extends Coordinates {
  id: string;
  name: string;
  /** The text of the site's QR code and NFC tag. */
  code: string;
}

export interface DemoDescription {
  logins: TestLogin[];
  sites: DemoSite[];
  /** The site of the test worker's first order. */
  defaultSiteId: string;
  serverProcessId: number;
}

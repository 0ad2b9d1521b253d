import type { TestLogin } from '../demoApi';
import {
  ADMINISTRATOR_NAME,
  DEMO_COMPANY,
  DEMO_PASSWORD,
  getCrewMember,
  TEST_LOGIN_KEYS,
} from './people';

export const TEST_LOGINS: TestLogin[] = [
  ...TEST_LOGIN_KEYS.map((key) => {
    const { displayName, role, email } = getCrewMember(key).person;
    return { displayName, role, email, password: DEMO_PASSWORD };
  }),
  {
    displayName: ADMINISTRATOR_NAME,
    role: 'Admin',
    email: DEMO_COMPANY.adminEmail,
    password: DEMO_PASSWORD,
  },
];

import { checkGeofence, type Coordinates } from '@crewstamp/core';
import i18next from 'i18next';
import arrivalTexts from '../../../frontend/locales/en/arrival.json';
import { startArrivalService, type ArrivalService } from '../../../frontend/services/arrival';
import { SITE_DEFAULTS } from '../../support/company';
import { test as phoneTest, type TestPhone } from '../../support/phoneTest';
import { moveNorth } from '../../support/steps/punches';

export const FAR_AWAY = moveNorth(SITE_DEFAULTS, 5000);

export interface ArrivalPhone extends TestPhone {
  arrival: ArrivalService;
  /** Reports Enter or Exit for every region, as the system does after a registration. */
  moveTo(coordinates: Coordinates): Promise<void>;
}

export async function startArrival(phone: TestPhone): Promise<ArrivalPhone> {
  await i18next.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { arrival: arrivalTexts } },
  });
  const arrival = startArrivalService(phone, Promise.resolve());
  await arrival.refresh();
  return {
    ...phone,
    arrival,
    async moveTo({ lat, lng }) {
      phone.platform.locator.setPosition({ lat, lng });
      for (const region of phone.platform.geofencer.regions) {
        const { isInside } = checkGeofence({ lat, lng, accuracyM: 0 }, region);
        const transition = isInside ? 'Enter' : 'Exit';
        await arrival.handleGeofenceEvent({ regionId: region.id, transition });
      }
    },
  };
}

export const test = phoneTest.extend<{ app: ArrivalPhone }>({
  app: async ({ phone }, provide) => provide(await startArrival(phone)),
});

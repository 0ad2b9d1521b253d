import i18next from 'i18next';
import type { Reminder } from '../types';

export function createArrivalReminder(site: { id: string; name: string }): Reminder {
  return {
    id: site.id,
    title: i18next.t('notifications:arrival.title', { site: site.name }),
    body: i18next.t('notifications:arrival.body'),
    target: { screen: 'Arrival', siteId: site.id },
  };
}

import type { PresenceStatus } from '@crewstamp/core/office';
import type { IconName } from '../../../components/icons/Icon';
import type { Tone } from '../../../constants/theme';

export const STATUS_APPEARANCES: Record<PresenceStatus, { icon: IconName; tone: Tone }> = {
  Working: { icon: 'account-check-outline', tone: 'working' },
  OnBreak: { icon: 'coffee-outline', tone: 'attention' },
  Late: { icon: 'clock-alert-outline', tone: 'error' },
  Off: { icon: 'home-outline', tone: 'neutral' },
};

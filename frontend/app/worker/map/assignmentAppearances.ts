import type { IconName } from '../../../components/icons/Icon';
import type { Tone } from '../../../constants/theme';
import type { SiteAssignment } from '../../../hooks/worker/sites/useMapSites';

export const ASSIGNMENT_APPEARANCES: Record<SiteAssignment, { tone: Tone; icon: IconName }> = {
  ClockedIn: { tone: 'working', icon: 'clock-check-outline' },
  Assigned: { tone: 'primary', icon: 'clipboard-text-outline' },
  Other: { tone: 'neutral', icon: 'map-marker-outline' },
};

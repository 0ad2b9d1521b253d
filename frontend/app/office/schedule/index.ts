import type { OfficeSection } from '../shell/section';

export const scheduleSection: OfficeSection | null = null;

import type { OfficeSection } from '../shell/section';

export const deletionRequestsSection: OfficeSection | null = null;

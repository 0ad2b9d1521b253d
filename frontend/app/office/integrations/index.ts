import type { OfficeSection } from '../shell/section';

export const integrationsSection: OfficeSection | null = null;

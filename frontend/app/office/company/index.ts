import type { OfficeSection } from '../shell/section';

export const companySection: OfficeSection | null = null;

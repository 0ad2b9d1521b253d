import type { OfficeSection } from '../shell/section';

export const importsSection: OfficeSection | null = null;

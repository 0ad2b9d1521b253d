import type { OfficeSection } from '../shell/section';

export const liveBoardSection: OfficeSection | null = null;

import type { OfficeSection } from '../shell/section';

export const auditLogSection: OfficeSection | null = null;

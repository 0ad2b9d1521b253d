import type { OfficeSection } from '../shell/section';

export const officeExpensesSection: OfficeSection | null = null;

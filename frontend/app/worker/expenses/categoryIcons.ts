import type { ExpenseCategory } from '@crewstamp/core';
import type { IconName } from '../../../components/icons/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  Fuel: 'gas-station-outline',
  Materials: 'package-variant',
  Parking: 'parking',
  Meals: 'silverware-fork-knife',
  Tools: 'tools',
  Mileage: 'car-outline',
  Other: 'dots-horizontal',
};

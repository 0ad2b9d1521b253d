import type { ScheduledOrder, ScheduleRow } from '@crewstamp/core/office';
import type { Day } from '../weekDays';

export interface Cell {
  assigneeId: string;
  date: string;
}

export interface BoardActions {
  onOpen: (order: ScheduledOrder) => void;
  onPlan: (cell: Cell) => void;
}

export interface BoardProps extends BoardActions {
  rows: ScheduleRow[];
  days: Day[];
}

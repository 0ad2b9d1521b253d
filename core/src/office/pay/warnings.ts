import * as z from 'zod/mini';
import { MINUTE_MS } from '../../durations';
import { MAX_BREAK_MS } from '../../time/entries/entryTimes';
import { findGaps, isTravel, type Gap, type PayEntry, type PayInput } from './gaps';
import type { PayRules } from './rules';

export const payWarningSchema = z.object({
  type: z.enum(['ShortRest', 'NoBreak', 'ShortBreaks']),
  /** The first entry of the shift. */
  entryId: z.string(),
  /** The missing minutes of rest or breaks. For `NoBreak`, the minutes worked without one. */
  minutes: z.number(),
});
export type PayWarning = z.infer<typeof payWarningSchema>;

/** The work between two daily rests. It can cross midnight. */
interface Shift {
  firstEntry: PayEntry;
  /** Null when no earlier work is known. */
  restMinutes: number | null;
  workMinutes: number;
  breakMinutes: number;
  minutesSinceBreak: number;
  maxMinutesWithoutBreak: number;
}

export function getRequiredBreakMinutes({ requiredBreaks }: PayRules, workMinutes: number): number {
  const dueBreaks = requiredBreaks.filter(({ afterMinutes }) => workMinutes > afterMinutes);
  return Math.max(0, ...dueBreaks.map(({ breakMinutes }) => breakMinutes));
}

/** The pause of a split shift, which ends on the workday on which the shift began, is not a rest. */
function isDailyRest({ rules, workdays }: PayInput, shift: Shift, gap: Gap): boolean {
  if (isTravel(gap) || gap.minutes * MINUTE_MS <= MAX_BREAK_MS) return false;
  return (
    gap.minutes >= (rules.minRestMinutes ?? Infinity) ||
    workdays.getDayNumber(Date.parse(gap.endAt)) >
      workdays.getDayNumber(Date.parse(shift.firstEntry.startAt))
  );
}

function groupShifts(input: PayInput): Shift[] {
  const shifts: Shift[] = [];
  for (const { entry, gap } of findGaps(input)) {
    let shift = shifts.at(-1);
    if (!shift || (gap && isDailyRest(input, shift, gap))) {
      shift = {
        firstEntry: entry,
        restMinutes: gap?.minutes ?? null,
        workMinutes: 0,
        breakMinutes: 0,
        minutesSinceBreak: 0,
        maxMinutesWithoutBreak: 0,
      };
      shifts.push(shift);
    } else if (gap && !isTravel(gap) && gap.minutes >= (input.rules.minBreakPartMinutes ?? 1)) {
      shift.breakMinutes += gap.minutes;
      shift.minutesSinceBreak = 0;
    }
    const workMinutes = entry.minutes + (gap && isTravel(gap) ? gap.minutes : 0);
    shift.workMinutes += workMinutes;
    shift.minutesSinceBreak += workMinutes;
    shift.maxMinutesWithoutBreak = Math.max(shift.maxMinutesWithoutBreak, shift.minutesSinceBreak);
  }
  return shifts;
}

export function findPayWarnings(input: PayInput): PayWarning[] {
  const { rules } = input;
  return groupShifts(input).flatMap((shift) => {
    const entryId = shift.firstEntry.id;
    const isBreakLate = shift.maxMinutesWithoutBreak > (rules.maxMinutesWithoutBreak ?? Infinity);
    const warnings: PayWarning[] = [
      {
        type: 'ShortRest',
        entryId,
        minutes: (rules.minRestMinutes ?? 0) - (shift.restMinutes ?? Infinity),
      },
      { type: 'NoBreak', entryId, minutes: isBreakLate ? shift.maxMinutesWithoutBreak : 0 },
      {
        type: 'ShortBreaks',
        entryId,
        minutes: getRequiredBreakMinutes(rules, shift.workMinutes) - shift.breakMinutes,
      },
    ];
    return warnings.filter(({ minutes }) => minutes > 0);
  });
}

import * as z from 'zod/mini';
import { dateSchema } from '../../validation/fields';

export const PAY_PRESETS = ['Plain', 'US', 'California', 'EU', 'Germany'] as const;
export type PayPreset = (typeof PAY_PRESETS)[number];

export const PAY_PERIOD_TYPES = ['Weekly', 'Fortnightly', 'TwiceMonthly', 'Monthly'] as const;

const dayMinutesSchema = z.int().check(z.gte(1), z.lte(24 * 60));
const gapMinutesSchema = z.int().check(z.gte(1), z.lte(120));

/** The numbers that a preset fills. Null switches a rule off. */
const payLimitsSchema = z.object({
  weeklyOvertimeAfterMinutes: z.nullable(z.int().check(z.gte(1), z.lte(7 * 24 * 60))),
  dailyOvertimeAfterMinutes: z.nullable(dayMinutesSchema),
  dailyDoubleAfterMinutes: z.nullable(dayMinutesSchema),
  /** The seventh worked day of a workweek is overtime up to this, and double time after it. */
  seventhDayDoubleAfterMinutes: z.nullable(dayMinutesSchema),
  /** A longer break is unpaid as a whole. */
  maxPaidBreakMinutes: z.nullable(gapMinutesSchema),
  /** A longer gap between two sites is paid only when the office marks it as travel. */
  maxPaidTravelMinutes: z.nullable(dayMinutesSchema),
  minRestMinutes: z.nullable(dayMinutesSchema),
  maxMinutesWithoutBreak: z.nullable(dayMinutesSchema),
  /** For the warnings, a shorter pause is not a break. */
  minBreakPartMinutes: z.nullable(gapMinutesSchema),
  /** A shift of over `afterMinutes` needs breaks of `breakMinutes` in total. */
  requiredBreaks: z
    .array(z.object({ afterMinutes: dayMinutesSchema, breakMinutes: gapMinutesSchema }))
    .check(z.maxLength(2)),
});
export type PayLimits = z.infer<typeof payLimitsSchema>;

export const payRulesSchema = z.extend(payLimitsSchema, {
  preset: z.enum(PAY_PRESETS),
  /** 0 is Sunday. */
  weekStartsOn: z.int().check(z.gte(0), z.lte(6)),
  /** `HH:mm` in the person's time zone. */
  workdayStartsAt: z.iso.time({ precision: -1 }),
  payPeriod: z.enum(PAY_PERIOD_TYPES),
  /** A fortnight starts with the workweek that contains this date. */
  fortnightStartDate: dateSchema,
});
export type PayRules = z.infer<typeof payRulesSchema>;

export const payRulesInputSchema = z.extend(z.partial(payRulesSchema), {
  preset: payRulesSchema.shape.preset,
  weekStartsOn: payRulesSchema.shape.weekStartsOn,
});
export type PayRulesInput = z.infer<typeof payRulesInputSchema>;

const PLAIN_LIMITS: PayLimits = {
  weeklyOvertimeAfterMinutes: null,
  dailyOvertimeAfterMinutes: null,
  dailyDoubleAfterMinutes: null,
  seventhDayDoubleAfterMinutes: null,
  maxPaidBreakMinutes: null,
  maxPaidTravelMinutes: null,
  minRestMinutes: null,
  maxMinutesWithoutBreak: null,
  minBreakPartMinutes: null,
  requiredBreaks: [],
};
const US_LIMITS: PayLimits = {
  ...PLAIN_LIMITS,
  weeklyOvertimeAfterMinutes: 40 * 60,
  maxPaidBreakMinutes: 20,
  maxPaidTravelMinutes: 120,
};
const EU_LIMITS: PayLimits = {
  ...PLAIN_LIMITS,
  maxPaidTravelMinutes: 120,
  minRestMinutes: 11 * 60,
  maxMinutesWithoutBreak: 6 * 60,
};

export const PRESET_LIMITS: Record<PayPreset, PayLimits> = {
  Plain: PLAIN_LIMITS,
  US: US_LIMITS,
  California: {
    ...US_LIMITS,
    dailyOvertimeAfterMinutes: 8 * 60,
    dailyDoubleAfterMinutes: 12 * 60,
    seventhDayDoubleAfterMinutes: 8 * 60,
  },
  EU: EU_LIMITS,
  Germany: {
    ...EU_LIMITS,
    minBreakPartMinutes: 15,
    requiredBreaks: [
      { afterMinutes: 6 * 60, breakMinutes: 30 },
      { afterMinutes: 9 * 60, breakMinutes: 45 },
    ],
  },
};

/** Takes omitted numbers from the preset, and omitted calendar settings from `previous`. */
export function resolvePayRules(input: PayRulesInput, previous: PayRules | null = null): PayRules {
  return {
    ...PRESET_LIMITS[input.preset],
    workdayStartsAt: previous?.workdayStartsAt ?? '00:00',
    payPeriod: previous?.payPeriod ?? 'Weekly',
    fortnightStartDate: previous?.fortnightStartDate ?? '2024-01-01',
    ...input,
  };
}

/** What timesheets and reports use until a company has chosen. Payroll never does. */
export const CLOCKED_TIME_RULES = resolvePayRules({ preset: 'Plain', weekStartsOn: 1 });

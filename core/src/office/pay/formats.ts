import * as z from 'zod/mini';
import { createRequiredTextSchema, nameSchema } from '../../validation/fields';

export const PAYROLL_FORMATS = ['Csv', 'Excel', 'Gusto', 'Adp', 'Paychex', 'QuickBooks'] as const;
export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

export const PAYROLL_FILE_TYPES = [...PAYROLL_FORMATS, 'ManualLines', 'Subcontractors'] as const;
export type PayrollFileType = (typeof PAYROLL_FILE_TYPES)[number];

/** Printable ASCII that starts with a letter or a digit. */
function createCodeSchema(maxLength: number): z.ZodMiniString<string> {
  return createRequiredTextSchema(maxLength).check(z.regex(/^[a-zA-Z\d][ -~]*$/));
}

/** The company's own codes, for each format that needs some. */
export const PAYROLL_CODE_SCHEMAS = {
  Adp: z.object({
    companyCode: createRequiredTextSchema(3).check(z.regex(/^\w+$/)),
    doubleTimeCode: createCodeSchema(3),
    reimbursementCode: createCodeSchema(3),
  }),
  Paychex: z.object({
    clientId: createCodeSchema(8),
    regularComponent: createCodeSchema(20),
    overtimeComponent: createCodeSchema(20),
    doubleTimeComponent: createCodeSchema(20),
    reimbursementComponent: createCodeSchema(20),
  }),
  QuickBooks: z.object({
    companyName: nameSchema,
    companyCreateTime: createRequiredTextSchema(12).check(z.regex(/^\d+$/)),
    serviceItem: nameSchema,
    regularItem: nameSchema,
    overtimeItem: nameSchema,
    doubleTimeItem: nameSchema,
  }),
};
export type CodedFormat = keyof typeof PAYROLL_CODE_SCHEMAS;

export function isCodedFormat(format: string): format is CodedFormat {
  return Object.keys(PAYROLL_CODE_SCHEMAS).includes(format);
}

export const payrollCodesSchema = z.partial(z.object(PAYROLL_CODE_SCHEMAS));
export type PayrollCodes = z.infer<typeof payrollCodesSchema>;

export function areCodesMissing(format: PayrollFormat, codes: PayrollCodes): boolean {
  return isCodedFormat(format) && codes[format] === undefined;
}

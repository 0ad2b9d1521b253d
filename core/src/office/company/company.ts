import * as z from 'zod/mini';
import { currencySchema, emailSchema, nameSchema } from '../../validation/fields';
import { timeZoneSchema } from '../fields';
import { payrollCodesSchema } from '../pay/formats';
import { payRulesInputSchema, payRulesSchema } from '../pay/rules';

const companySettingsSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  /** How long hours and expenses are kept after a person's data has been deleted. */
  retentionYears: z.int().check(z.gte(1), z.lte(30)),
  /** A change keeps the codes of the formats that it omits. */
  payrollCodes: payrollCodesSchema,
});

export const companySchema = z.extend(companySettingsSchema, {
  id: z.string(),
  /** Null until the company has chosen. */
  payRules: z.nullable(payRulesSchema),
});
export type Company = z.infer<typeof companySchema>;

export const companyChangeSchema = z.partial(
  z.extend(companySettingsSchema, { payRules: payRulesInputSchema }),
);
export type CompanyChange = z.infer<typeof companyChangeSchema>;

export const newCompanySchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  adminEmail: emailSchema,
});
export type NewCompany = z.infer<typeof newCompanySchema>;

import * as z from 'zod/mini';
import { siteShape } from '../../sites/schemas';
import {
  createRequiredTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../../validation/fields';
import { createCommaSeparatedSchema, externalRefSchema } from '../fields';
import { listQuerySchema } from '../lists';

export const MIN_SITE_RADIUS_M = 50;
export const MAX_SITE_RADIUS_M = 500;
export const DEFAULT_SITE_RADIUS_M = 150;

export const sitePinSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const siteRadiusSchema = z.int().check(z.gte(MIN_SITE_RADIUS_M), z.lte(MAX_SITE_RADIUS_M));

export const newSiteSchema = z.object({
  clientId: idSchema,
  name: nameSchema,
  address: createRequiredTextSchema(300),
  ...sitePinSchema.shape,
  radiusM: z.optional(siteRadiusSchema),
  externalRef: z.nullish(externalRefSchema),
  active: z.optional(z.boolean()),
});
export type NewSite = z.infer<typeof newSiteSchema>;

export const siteChangeSchema = z.partial(newSiteSchema);
export type SiteChange = z.infer<typeof siteChangeSchema>;

export const officeSiteSchema = z.object({
  ...siteShape,
  clientName: z.string(),
  siteToken: z.string(),
  externalRef: z.nullable(z.string()),
});
export type OfficeSite = z.infer<typeof officeSiteSchema>;

export const sitesQuerySchema = z.extend(listQuerySchema, {
  clientId: z.optional(idSchema),
  active: z.optional(z.stringbool()),
});
export type SitesQuery = z.infer<typeof sitesQuerySchema>;

export const MAX_POSTER_COUNT = 1000;

export const sitePostersQuerySchema = z.extend(
  z.pick(sitesQuerySchema, { search: true, clientId: true }),
  {
    /** Takes precedence over `search` and `clientId`. */
    ids: z.optional(
      createCommaSeparatedSchema(z.array(idSchema).check(z.maxLength(MAX_POSTER_COUNT))),
    ),
  },
);
export type SitePostersQuery = z.infer<typeof sitePostersQuerySchema>;

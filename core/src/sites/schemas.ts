import * as z from 'zod/mini';

export const clientSchema = z.object({ id: z.string(), companyId: z.string(), name: z.string() });
export type Client = z.infer<typeof clientSchema>;

export const siteShape = {
  id: z.string(),
  companyId: z.string(),
  clientId: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  active: z.boolean(),
};

/** Phones receive only the SHA-256 of the token, so that they cannot reproduce a site's code. */
const siteSchema = z.object({ ...siteShape, siteTokenHash: z.string() });
export type Site = z.infer<typeof siteSchema>;

export const clientsReplySchema = z.object({ items: z.array(clientSchema) });
export const sitesReplySchema = z.object({ items: z.array(siteSchema) });

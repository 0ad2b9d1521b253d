import { formatJoinQr, formatSiteCode, type Language } from '@crewstamp/core';
import { MAX_POSTER_COUNT, type OfficeSite, type SitePostersQuery } from '@crewstamp/core/office';
import { createDateFormat } from '../../views/pdf/dateFormat';
import type { Poster } from '../../views/pdf/posters';
import { invitePerson } from '../access/passwordLinks';
import type { OfficeCaller } from '../callers';
import { getCompany } from './companies';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { getTranslator } from '../i18n';
import { findJoinCode } from './joinCodes';
import { getPerson } from './people';
import { getSite, listSites } from './sites';

function formatExpiry(instant: string, language: Language, timeZone: string): string {
  return createDateFormat(language, { dateStyle: 'long', timeStyle: 'short', timeZone })(instant);
}

export function buildSitePoster(site: OfficeSite, language: Language): Poster {
  const t = getTranslator(language);
  return {
    heading: t('posters.site.heading'),
    title: site.name,
    subtitle: site.address,
    qrText: formatSiteCode(site.siteToken),
    instruction: t('posters.site.instruction'),
  };
}

/** Returns the sites named by `ids`, or without `ids` every active site that matches the filter. */
export function listPosterSites(
  context: ServerContext,
  caller: OfficeCaller,
  { ids, ...filter }: SitePostersQuery,
): OfficeSite[] {
  if (ids) return ids.map((id) => getSite(context, caller, id));

  const page = listSites(context, caller, { ...filter, active: true, limit: MAX_POSTER_COUNT });
  if (page.items.length === 0)
    throw new ApiError('NotFound', { message: 'No active site matches search and clientId.' });
  if (page.nextCursor) {
    throw new ApiError('PayloadTooLarge', {
      message: `More than ${MAX_POSTER_COUNT} sites match. Narrow them with search or clientId.`,
    });
  }
  return page.items;
}

export function getJoinPoster(
  context: ServerContext,
  caller: OfficeCaller,
  language: Language,
): Poster {
  const code = findJoinCode(context, caller);
  if (!code) throw new ApiError('NotFound', { message: 'The company has no valid join code.' });
  const company = getCompany(context, caller);
  const t = getTranslator(language);
  return {
    heading: t('posters.join.heading'),
    title: company.name,
    subtitle: t('posters.join.expiry', {
      time: formatExpiry(code.expiresAt, language, company.timeZone),
    }),
    qrText: formatJoinQr(code.joinCode),
    code: code.joinCode,
    instruction: t('posters.join.instruction'),
    footnote: t('posters.join.browser', { url: `${context.settings.publicUrl}/app` }),
  };
}

/** Creates a new set-up link, and returns its letter in the language of the invited person. */
export async function createInvitationLetter(
  context: ServerContext,
  caller: OfficeCaller,
  userId: string,
): Promise<Poster> {
  const { setupUrl, expiresAt } = await invitePerson(context, caller, userId, { sendEmail: false });
  const { displayName, email, language, timeZone } = getPerson(context, caller, userId);
  const company = getCompany(context, caller);
  const t = getTranslator(language);
  return {
    heading: t('posters.invitation.heading'),
    title: displayName,
    subtitle: `${company.name} · ${email}`,
    qrText: setupUrl,
    instruction: t('posters.invitation.instruction'),
    footnote: t('posters.invitation.expiry', {
      time: formatExpiry(expiresAt, language, timeZone ?? company.timeZone),
      url: setupUrl,
    }),
  };
}

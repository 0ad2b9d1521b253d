import { randomBytes } from 'node:crypto';
import { addToInstant, DAY_MS, encodeShortCode, SHORT_CODE_BYTE_COUNT } from '@crewstamp/core';
import type { JoinCode } from '@crewstamp/core/office';
import { deleteJoinCodes, findValidJoinCodeBy, insertJoinCode } from '../../data/company/devices';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';

const JOIN_CODE_LIFETIME_MS = 7 * DAY_MS;

export function findJoinCode(context: ServerContext, caller: OfficeCaller): JoinCode | null {
  return (
    findValidJoinCodeBy(context.database, 'company_id', caller.companyId, getNow(context)) ?? null
  );
}

/** Creates the company's join code. The previous one stops working. */
export function createJoinCode(context: ServerContext, caller: OfficeCaller): Promise<JoinCode> {
  const joinCode = encodeShortCode(randomBytes(SHORT_CODE_BYTE_COUNT));
  const expiresAt = addToInstant(getNow(context), JOIN_CODE_LIFETIME_MS);
  return context.database.commit(() => {
    deleteJoinCodes(context.database, caller.companyId);
    insertJoinCode(context.database, caller.companyId, { joinCode, expiresAt });
    recordAuditEvent(context, caller, {
      subject: { type: 'JoinCode', id: caller.companyId, name: '' },
      after: { expiresAt },
    });
    return { joinCode, expiresAt };
  });
}

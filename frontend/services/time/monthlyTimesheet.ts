import type { Language } from '@crewstamp/core';
import { getSession } from '../access/session';
import { createApiClient } from '../api/client';
import { toRequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';

/** Fetches the user's PDF of `month` (`YYYY-MM`) and hands it to the system. Rejects when offline. */
export async function shareMonthlyTimesheet(
  context: FieldContext,
  { fileName, ...params }: { month: string; language: Language; fileName: string },
): Promise<void> {
  const { platform } = context;
  const session = await getSession(context);
  const response = await createApiClient(platform, session?.token).sendRequest({
    url: '/me/timesheet',
    params,
    responseType: 'arraybuffer',
  });
  // A captive portal also answers 200.
  if (response.status !== 200 || response.headers['content-type'] !== 'application/pdf')
    throw toRequestFailure(response, platform.clock.getTime());
  await platform.fileSharer.sharePdf(fileName, response.data);
}

import { acknowledgementSchema, type Language } from '@crewstamp/core';
import { getSession } from './access/session';
import { createApiClient } from './api/client';
import type { FieldContext } from './fieldContext';

/** Sets the language of the user's e-mails. It is not queued, so it rejects when offline. */
export async function sendAccountLanguage(
  context: FieldContext,
  language: Language,
): Promise<void> {
  const session = await getSession(context);
  await createApiClient(context.platform, session?.token).requestJson(acknowledgementSchema, {
    method: 'PUT',
    url: '/me/language',
    data: { language },
  });
}

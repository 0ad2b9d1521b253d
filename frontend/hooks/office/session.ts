import { acknowledgementSchema } from '@crewstamp/core';
import {
  officeSessionSchema,
  officeSignInReplySchema,
  type OfficeSession,
  type OfficeSignIn,
  type OfficeSignInReply,
} from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useOfficeApi } from '../../contexts/OfficeContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { useOfficeQuery } from './api/requests';

export const OfficeSessionContext = createContext<OfficeSession | null>(null);

/** Returns the signed-in administrator and their company. */
export function useOfficeSession(): OfficeSession {
  return useRequiredContext(OfficeSessionContext, 'OfficeSessionContext');
}

export function useOfficeSessionQuery(): UseQueryResult<OfficeSession> {
  return useOfficeQuery(officeSessionSchema, 'session');
}

export function useHasOfficeToken(): boolean {
  return useStore(useOfficeApi().tokenStore, ({ token }) => token !== null);
}

export function useIsOfficeSessionExpired(): boolean {
  return useStore(useOfficeApi().tokenStore, ({ isExpired }) => isExpired);
}

export function useOfficeSignIn(): (credentials: OfficeSignIn) => Promise<OfficeSignInReply> {
  const api = useOfficeApi();
  return async (data) => {
    const reply = await api.requestJson(officeSignInReplySchema, {
      method: 'POST',
      url: 'session',
      data,
    });
    if ('token' in reply) await api.setToken(reply.token);
    return reply;
  };
}

/** The browser drops the token even when the server cannot be reached. */
export function useOfficeSignOut(): () => Promise<unknown> {
  const api = useOfficeApi();
  return () =>
    Promise.allSettled([
      api.requestJson(acknowledgementSchema, { method: 'DELETE', url: 'session' }),
      api.setToken(null),
    ]);
}

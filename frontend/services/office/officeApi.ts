import { parseErrorReply, SECOND_MS, type ErrorDetails, type Schema } from '@crewstamp/core';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getCurrentLanguage } from '../i18n';
import type { Platform } from '../platform/types';

const TOKEN_KEY = 'officeToken';
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export class OfficeApiError extends Error {
  constructor(
    /** Null when no response arrived. */
    readonly status: number | null,
    /** Null when the body is not one of the server's errors. */
    readonly details: ErrorDetails | null,
  ) {
    super(details?.message ?? `The request failed with status ${status}`);
  }
}

/** Each `url` is relative to /api/v1. A failed request rejects with an OfficeApiError. */
export interface OfficeApi {
  /** `isExpired` is true from the server's rejection of a token until the next `setToken`. */
  tokenStore: StoreApi<{ token: string | null; isExpired: boolean }>;
  setToken(token: string | null): Promise<void>;
  requestJson<Reply>(schema: Schema<Reply>, config: AxiosRequestConfig): Promise<Reply>;
  requestBlob(config: AxiosRequestConfig): Promise<Blob>;
}

async function readErrorDetails(body: unknown): Promise<ErrorDetails | null> {
  const isJsonBlob = body instanceof Blob && body.type.startsWith('application/json');
  return parseErrorReply(isJsonBlob ? JSON.parse(await body.text()) : body);
}

/** Restores the stored token. The token is dropped when the server no longer accepts it. */
export async function openOfficeApi({
  serverUrl,
  secretStorage,
}: Pick<Platform, 'serverUrl' | 'secretStorage'>): Promise<OfficeApi> {
  const httpClient = axios.create({ baseURL: `${serverUrl}/api/v1`, timeout: REQUEST_TIMEOUT_MS });
  // Where the browser blocks storage, the session lasts until the page is closed.
  const storedToken = await secretStorage.getItem(TOKEN_KEY).catch(() => null);
  const tokenStore = createStore(() => ({ token: storedToken, isExpired: false }));

  async function setToken(token: string | null, isExpired = false): Promise<void> {
    tokenStore.setState({ token, isExpired });
    const write = token
      ? secretStorage.setItem(TOKEN_KEY, token)
      : secretStorage.removeItem(TOKEN_KEY);
    await write.catch((error: unknown) => console.warn(`Failed to write ${TOKEN_KEY}`, error));
  }

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const { token } = tokenStore.getState();
    const headers = {
      ...config.headers,
      'Accept-Language': getCurrentLanguage(),
      Authorization: token && `Bearer ${token}`,
    };
    try {
      return await httpClient.request({ ...config, headers });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const details = await readErrorDetails(error.response?.data);
      const isCurrentToken = token !== null && token === tokenStore.getState().token;
      if (details?.code === 'Unauthenticated' && isCurrentToken) await setToken(null, true);
      throw new OfficeApiError(error.response?.status ?? null, details);
    }
  }

  return {
    tokenStore,
    setToken,
    requestJson: async (schema, config) => schema.parse((await sendRequest(config)).data),
    requestBlob: async (config) => (await sendRequest({ ...config, responseType: 'blob' })).data,
  };
}

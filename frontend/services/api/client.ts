import type { Schema } from '@crewstamp/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Platform } from '../platform/types';
import { RequestFailure, toRequestFailure } from './requestFailure';

export interface Versioned<Value> {
  etag: string | null;
  value: Value;
}

/** Every method rejects with a `RequestFailure`. */
export interface ApiClient {
  /** Resolves for any status. */
  sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse>;
  /** Resolves only for a successful reply that matches `schema`. */
  requestJson<Reply>(schema: Schema<Reply>, config: AxiosRequestConfig): Promise<Reply>;
  /** Resolves to null when the resource still has `etag`. */
  getIfChanged<Reply>(
    schema: Schema<Reply>,
    url: string,
    etag: string | null,
  ): Promise<Versioned<Reply> | null>;
}

export function createApiClient({ httpClient, clock }: Platform, token?: string): ApiClient {
  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
    try {
      return await httpClient.request({ ...config, headers, validateStatus: () => true });
    } catch {
      throw new RequestFailure('Unreachable');
    }
  }

  function parseReply<Reply>(schema: Schema<Reply>, response: AxiosResponse): Reply {
    const result = schema.safeParse(response.data);
    if (response.status >= 300 || !result.success)
      throw toRequestFailure(response, clock.getTime());
    return result.data;
  }

  return {
    sendRequest,
    requestJson: async (schema, config) => parseReply(schema, await sendRequest(config)),
    async getIfChanged(schema, url, etag) {
      const response = await sendRequest({ url, headers: { 'If-None-Match': etag } });
      if (response.status === 304) return null;
      return { value: parseReply(schema, response), etag: response.headers.etag ?? null };
    },
  };
}

import { API_HEADER_NAME, errorResponseSchema } from '@sitelog/protocol';
import type { z } from 'zod';

import type { Fetch, HttpRequest } from '../ports';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  method: HttpRequest['method'];
  /** Starts with a slash, and may end with a query string. */
  path: string;
  json?: unknown;
  /** In place of `json`, for a body that is already encoded. */
  jsonText?: string;
  bytes?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends a request and returns the body of a 2xx response. Any other outcome is an `ApiError`. */
export type ApiClient = (request: ApiRequest) => Promise<Uint8Array>;

function parseJson<Body>(bytes: Uint8Array, schema: z.ZodType<Body>, path: string): Body {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    // On Android, expo/fetch resolves with the bytes so far when the connection drops mid-body.
    if (cause instanceof SyntaxError) {
      throw new ApiError({ kind: 'unreachable' }, `response to ${path} is truncated`, { cause });
    }
    const message = `response to ${path} does not match the protocol`;
    throw new ApiError({ kind: 'invalid_response' }, message, { cause });
  }
}

function encodeBody({ json, jsonText, bytes }: ApiRequest): Pick<HttpRequest, 'body' | 'headers'> {
  if (bytes) return { body: bytes, headers: { 'content-type': 'application/octet-stream' } };
  if (json === undefined && jsonText === undefined) return { headers: {} };
  return {
    body: jsonText ?? JSON.stringify(json),
    headers: { 'content-type': 'application/json' },
  };
}

interface RawResponse {
  status: number;
  isFromServer: boolean;
  bytes: Uint8Array;
}

async function fetchResponse(fetch: Fetch, url: string, request: ApiRequest): Promise<RawResponse> {
  const { body, headers } = encodeBody(request);
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: request.method,
      headers: { ...headers, ...request.headers },
      body,
      signal: request.signal ? AbortSignal.any([request.signal, timeoutSignal]) : timeoutSignal,
    });
    return {
      status: response.status,
      isFromServer: response.headers.get(API_HEADER_NAME) !== null,
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  } catch (cause) {
    throw new ApiError({ kind: 'unreachable' }, `no response to ${request.path}`, { cause });
  }
}

export function createApiClient(fetch: Fetch, apiUrl: string): ApiClient {
  return async (request) => {
    const { status, isFromServer, bytes } = await fetchResponse(
      fetch,
      apiUrl + request.path,
      request,
    );
    // Captive portals answer with 511, which is not a server failure.
    const isTransient = status === 429 || (status >= 500 && status !== 511);

    if (!isFromServer) {
      throw new ApiError(
        isTransient ? { kind: 'unavailable', code: null } : { kind: 'unreachable' },
        `an intermediary answered ${request.path} with status ${status}`,
      );
    }
    if (status < 300) return bytes;

    const { code, message } = parseJson(bytes, errorResponseSchema, request.path);
    if (isTransient) throw new ApiError({ kind: 'unavailable', code }, message);
    throw new ApiError({ kind: 'refused', code }, message);
  };
}

export async function requestJson<Body>(
  api: ApiClient,
  request: ApiRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  return parseJson(await api(request), schema, request.path);
}

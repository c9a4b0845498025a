import axios, { type AxiosRequestConfig } from "axios";

import type { ApiTransport } from "../services/network-services";

export const REQUEST_TIMEOUT_MS = 15_000;
/** On Android a timeout covers the whole transfer. */
export const IMAGE_TIMEOUT_MS = 120_000;

/** Replaces axios errors, which hold the token and the request body. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly body: unknown;

  constructor(status: number | null, body?: unknown) {
    super(
      status === null
        ? "request got no response"
        : `request failed with status ${status}`,
    );
    this.status = status;
    this.body = body;
  }
}

/** Resolves with the response body. Rejects with `ApiError`. */
export type SendRequest = (config: AxiosRequestConfig) => Promise<unknown>;

export interface TokenSource {
  /** Throws when the user is no longer signed in. */
  getToken(): string;
  reportRejectedToken(token: string): void;
}

export function createRequestSender(transport: ApiTransport): SendRequest {
  const client = axios.create({
    baseURL: transport.baseUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return async (config) => {
    try {
      return (await client.request<unknown>(config)).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      throw new ApiError(error.response?.status ?? null, error.response?.data);
    }
  };
}

/** Calls `send` with the Authorization header, and reports a token that the server rejects. */
export async function sendAuthorized<Result>(
  tokenSource: TokenSource,
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const token = tokenSource.getToken();
  try {
    return await send({ Authorization: `Bearer ${token}` });
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      tokenSource.reportRejectedToken(token);
    }
    throw error;
  }
}

export function createAuthorizedSender(
  transport: ApiTransport,
  tokenSource: TokenSource,
): SendRequest {
  const sendRequest = createRequestSender(transport);
  return (config) =>
    sendAuthorized(tokenSource, (headers) =>
      sendRequest({ ...config, headers: { ...config.headers, ...headers } }),
    );
}

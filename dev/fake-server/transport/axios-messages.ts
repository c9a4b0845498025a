import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { HttpRequest, HttpResponse } from "../http";

function stringifyEntries(values: object): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

export function convertToHttpRequest(
  config: InternalAxiosRequestConfig,
): HttpRequest {
  const url = new URL(config.url ?? "", config.baseURL);
  return {
    method: (config.method ?? "get").toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries([
      ...url.searchParams,
      ...stringifyEntries(config.params ?? {}),
    ]),
    headers: Object.fromEntries(
      stringifyEntries(config.headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    ),
    body: config.data,
  };
}

/** Throws for a status that `config.validateStatus` refuses, as every axios adapter must. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, contentType, body }: HttpResponse,
): AxiosResponse {
  const response: AxiosResponse = {
    status,
    statusText: "",
    headers: { "cache-control": "no-store", "content-type": contentType },
    data: body,
    config,
  };
  if (config.validateStatus?.(status) ?? true) return response;
  throw new AxiosError(
    `Request failed with status code ${status}`,
    status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
    config,
    undefined,
    response,
  );
}

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

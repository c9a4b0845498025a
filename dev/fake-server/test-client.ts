import axios, { type AxiosInstance } from "axios";

import type { ApiTransport } from "../../src/core/services/network-services";

/** Returns a bare HTTP client for tests. It resolves for every status. */
export function createTestClient(
  transport: ApiTransport,
  token?: string,
): AxiosInstance {
  return axios.create({
    baseURL: transport.baseUrl,
    adapter: transport.httpAdapter,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    validateStatus: null,
  });
}

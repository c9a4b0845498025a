import axios, { type AxiosInstance } from "axios";

import type { Account } from "./accounts";
import { getApiBaseUrl } from "./preview-url";

/** Reaches the account on the server, as another device would. Rejects for an error status. */
export function createApiClient({ token }: Account): AxiosInstance {
  return axios.create({
    baseURL: getApiBaseUrl(),
    headers: { Authorization: `Bearer ${token}` },
    // axios would otherwise send loopback requests to the host in HTTP_PROXY.
    proxy: false,
  });
}

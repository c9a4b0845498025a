import type { ApiTransport } from "../../../src/core/services/network-services";
import { handleRequest } from "../routes/router";
import type { ServerState } from "../server-state";
import { convertToHttpRequest, settleResponse } from "./axios-messages";
import { openLiveSocket } from "./live-socket";

async function readForm(
  formData: FormData,
): Promise<Record<string, string | Buffer>> {
  const form: Record<string, string | Buffer> = {};
  for (const [name, value] of formData) {
    form[name] =
      typeof value === "string"
        ? value
        : Buffer.from(await value.arrayBuffer());
  }
  return form;
}

/** Uses no port and no timer, so it answers under Jest's fake timers too. */
export function createInProcessTransport(state: ServerState): ApiTransport {
  return {
    baseUrl: "https://api.aplomb.test",
    async httpAdapter(config) {
      const request = convertToHttpRequest(config);
      // axios has serialised JSON by now, so any other body is a form.
      const { data } = config;
      const body =
        !data || typeof data === "string" ? data : await readForm(data);
      return settleResponse(config, handleRequest(state, { ...request, body }));
    },
    openSocket: (_url, listeners) => openLiveSocket(state, listeners),
  };
}

export type HttpMethod = "GET" | "POST" | "PUT" | "DELETE";

export interface HttpRequest {
  readonly method: string;
  readonly path: string;
  readonly query: Readonly<Record<string, string>>;
  /** Names are lower case. */
  readonly headers: Readonly<Record<string, string>>;
  /** JSON text, a multipart form, or undefined. */
  readonly body: unknown;
}

export interface HttpResponse {
  readonly status: number;
  readonly contentType?: string;
  readonly body: string | Buffer;
}

/** Ends a request with FastAPI's `{"detail": …}` body. */
export class HttpError extends Error {
  readonly status: number;
  readonly detail: unknown;

  constructor(status: number, message: string, detail: unknown = message) {
    super(message);
    this.status = status;
    this.detail = detail;
  }
}

export const NO_CONTENT_RESPONSE: HttpResponse = { status: 204, body: "" };

export function createJsonResponse(body: unknown, status = 200): HttpResponse {
  return {
    status,
    contentType: "application/json",
    body: JSON.stringify(body),
  };
}

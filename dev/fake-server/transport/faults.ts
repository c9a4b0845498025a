import type { HttpMethod, HttpRequest } from "../http";

interface FaultScope {
  readonly method?: HttpMethod;
  /** A string matches as a prefix. */
  readonly path?: string | RegExp;
  /** The fault ends after this many matching requests. By default it lasts. */
  readonly requestCount?: number;
}

type FaultEffect =
  /** Applies and answers the request after `delayMs`, unless its timeout is shorter. */
  | { readonly type: "delay"; readonly delayMs: number }
  /** Answers without applying the request. */
  | {
      readonly type: "status";
      readonly status: number;
      readonly detail?: unknown;
    }
  /** Leaves the request pending until its timeout, or until the fault is replaced. */
  | { readonly type: "no-response" }
  /** Fails at once without applying the request. */
  | { readonly type: "network-error" }
  /** Applies the request, then fails with a network error. */
  | { readonly type: "lost-response" }
  /** Applies the request twice and returns the second response. */
  | { readonly type: "duplicate-request" };

export type Fault = FaultScope & FaultEffect;

type RequestTarget = Pick<HttpRequest, "method" | "path">;

export function matchesRequest(fault: Fault, request: RequestTarget): boolean {
  const { method = request.method, path = "/" } = fault;
  if (method !== request.method) return false;
  return typeof path === "string"
    ? request.path.startsWith(path)
    : path.test(request.path);
}

/** A lasting network error also breaks connections that are already open. */
export function isDisconnected(
  fault: Fault | null,
  request: RequestTarget,
): boolean {
  return (
    fault?.type === "network-error" &&
    fault.requestCount === undefined &&
    matchesRequest(fault, request)
  );
}

import { zCollection } from "../../../src/core/api/generated/zod.gen";
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../http";
import { COLLECTIONS } from "../records/collections";
import type { ServerState } from "../server-state";
import { changePassword, deleteAccount, exportAccount } from "./account-routes";
import {
  confirmPasswordReset,
  logInUser,
  registerUser,
  requestPasswordReset,
} from "./auth-routes";
import { downloadImage, uploadImage } from "./image-routes";
import { pullChanges, pushWrites, writeRecord } from "./sync-routes";

type RouteHandler = (state: ServerState, request: HttpRequest) => HttpResponse;
type Route = readonly [method: string, path: string, handler: RouteHandler];

const RECORD_ROUTES = zCollection.options.flatMap((collection) => {
  const isDeletable = COLLECTIONS[collection].deletion !== "unsupported";
  return (isDeletable ? ["PUT", "DELETE"] : ["PUT"]).map((method): Route => [
    method,
    `/${collection}/{id}`,
    (state, request) => writeRecord(state, request, collection),
  ]);
});

const ROUTES: readonly Route[] = [
  ["GET", "/sync", pullChanges],
  ["POST", "/sync", pushWrites],
  ...RECORD_ROUTES,
  ["POST", "/images", uploadImage],
  ["GET", "/images/{id}", downloadImage],
  ["POST", "/auth/register", registerUser],
  ["POST", "/auth/login", logInUser],
  ["POST", "/auth/reset", requestPasswordReset],
  ["POST", "/auth/reset/confirm", confirmPasswordReset],
  ["POST", "/account/password", changePassword],
  ["POST", "/account/delete", deleteAccount],
  ["GET", "/account/export", exportAccount],
  ["GET", "/health", () => createJsonResponse({ status: "ok" })],
];

function findHandler(request: HttpRequest): RouteHandler {
  const pathTemplate = request.path.replace(/[^/]+$/, "{id}");
  const pathRoutes = ROUTES.filter(
    ([, path]) => path === request.path || path === pathTemplate,
  );
  if (pathRoutes.length === 0) throw new HttpError(404, "Not Found");
  const route = pathRoutes.find(([method]) => method === request.method);
  if (!route) throw new HttpError(405, "Method Not Allowed");
  return route[2];
}

/** Runs synchronously, which serialises writes as the real server's row lock does. */
export function handleRequest(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  try {
    return findHandler(request)(state, request);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return createJsonResponse({ detail: error.detail }, error.status);
  }
}

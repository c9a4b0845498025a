import { PREVIEW_ROUTES } from "../preview/routes";

export function getPreviewUrl(path = "/"): string {
  return new URL(path, process.env.PREVIEW_URL).href;
}

export function getApiBaseUrl(): string {
  return getPreviewUrl(PREVIEW_ROUTES.api);
}

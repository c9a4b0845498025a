/** The paths that the preview server adds to webpack's output. */
export const PREVIEW_ROUTES = {
  api: "/api",
  pdf: "/pdf",
  buildErrors: "/build-errors",
  emails: "/emails",
} as const;

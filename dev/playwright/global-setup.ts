import { seedDemoAccount } from "../demo-data/seed-demo-account";
import { PREVIEW_ROUTES } from "../preview/routes";
import { startPreviewServer } from "../preview/server/preview-server";
import { startTemporaryApiServer } from "../runner/api-server";
import type { CleanupStack } from "../runner/cleanup-stack";
import { startWithRollback } from "../runner/cleanup-stack";
import { findFreePort } from "../runner/ports";
import { getPreviewUrl } from "./preview-url";

async function fetchBuildErrors(): Promise<string> {
  const response = await fetch(getPreviewUrl(PREVIEW_ROUTES.buildErrors));
  return response.text();
}

async function startServers({ addCleanup }: CleanupStack): Promise<void> {
  const apiServer = await startTemporaryApiServer();
  addCleanup(apiServer.stop);
  await seedDemoAccount({ baseUrl: apiServer.baseUrl });
  const preview = await startPreviewServer({
    port: await findFreePort(),
    apiBaseUrl: apiServer.baseUrl,
    receivedEmails: apiServer.receivedEmails,
  });
  addCleanup(preview.stop);
  process.env.PREVIEW_URL = preview.url;

  if ((await fetchBuildErrors()) !== "") {
    throw new Error("The preview does not compile. See the errors above.");
  }
}

async function warnAboutBuildErrors(): Promise<void> {
  const buildErrors = await fetchBuildErrors();
  if (buildErrors === "") return;
  console.warn(
    `${buildErrors}\n\nWARNING: the preview does not compile, so this run shows the last working build.`,
  );
}

/** Starts temporary servers, unless PREVIEW_URL names a running preview. Returns the teardown. */
export default function setUpServers(): Promise<() => Promise<void>> {
  return startWithRollback(async (cleanupStack) => {
    if (process.env.PREVIEW_URL) await warnAboutBuildErrors();
    else await startServers(cleanupStack);
    return cleanupStack.runCleanups;
  });
}

import {
  addOfflineSession,
  openColumn,
  openNewestSession,
} from "../../playwright/open-session";
import { scenario } from "../scenario";

scenario("overview", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Marchetti");
  await openColumn(page, "GPR overview");
  await captureScreen("overview", { fullHeight: true });
});

scenario("follow-up", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await addOfflineSession(page, "Marchetti");
  await openColumn(page, "GPR overview");
  await captureScreen("overview-empty", { fullHeight: true });
});

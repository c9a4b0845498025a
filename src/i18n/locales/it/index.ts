import { account } from "./account";
import { activity } from "./activity";
import { auth } from "./auth";
import { common } from "./common";
import { cycles } from "./cycles";
import { gpr } from "./gpr";
import { images } from "./images";
import { lists } from "./lists";
import { measurement } from "./measurement";
import { patients } from "./patients";
import { privacy } from "./privacy";
import { progress } from "./progress";
import { rebalancing } from "./rebalancing";
import { report } from "./report";
import { retractions } from "./retractions";
import { review } from "./review";
import { sessions } from "./sessions";
import { settings } from "./settings";

/**
 * Model-written. Addresses the therapist as "tu", and avoids the patient's gender.
 * Glossary: record = cartella, card = scheda, session = seduta, report = relazione,
 * rebalancing = riequilibrazione, finding = reperto, list item = voce.
 */
export const it = {
  account,
  activity,
  auth,
  common,
  cycles,
  gpr,
  images,
  lists,
  measurement,
  patients,
  privacy,
  progress,
  rebalancing,
  report,
  retractions,
  review,
  sessions,
  settings,
} as const;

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
 * Model-written, for Spain. Addresses the therapist as "tú", and avoids the patient's gender.
 * Glossary: record and card = ficha, report = informe, rebalancing = reequilibración,
 * finding = hallazgo, NRS = EVN. "Sesión" is always a therapy session, so sign in = acceder.
 */
export const es = {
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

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
 * Model-written. Addresses the therapist as "você", and avoids the patient's gender.
 * Glossary: record = prontuário, card = ficha, session = sessão, report = relatório,
 * rebalancing = reequilibração, finding = achado, NRS = EVN.
 */
export const ptBR = {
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

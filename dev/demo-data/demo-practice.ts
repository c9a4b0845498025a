import type { Profile } from "../../src/core/api/generated/types.gen";
import type { DemoPatient } from "./demo-patient";
import { AMARA_SOW } from "./patients/amara-sow";
import { ANNA_RINALDI } from "./patients/anna-rinaldi";
import { GIULIA_MARCHETTI } from "./patients/giulia-marchetti";
import { HELENE_LEFEVRE } from "./patients/helene-lefevre";
import { INES_CARVALHO } from "./patients/ines-carvalho";
import { JOAO_DAVILA } from "./patients/joao-davila";
import { LUC_VASSEUR } from "./patients/luc-vasseur";
import { MARCO_SANTORO } from "./patients/marco-santoro";
import { MARIA_VASCONCELOS } from "./patients/maria-vasconcelos";
import { PAULA_FERRER } from "./patients/paula-ferrer";
import { TOMAS_OLIVEIRA } from "./patients/tomas-oliveira";
import { YUKI_TANAKA } from "./patients/yuki-tanaka";

export const DEMO_PROFILE: Partial<Profile> = {
  name: "Elena Bellandi",
  practiceName: "Studio di Fisioterapia Bellandi",
  registrationNumber: "FT 0000-DEMO",
  phone: "+39 055 555 0100",
  email: "studio@example.com",
  address: "Via del Filo a Piombo 12\n50100 Firenze",
};

export const DEMO_PATIENTS: readonly DemoPatient[] = [
  INES_CARVALHO,
  JOAO_DAVILA,
  PAULA_FERRER,
  HELENE_LEFEVRE,
  GIULIA_MARCHETTI,
  TOMAS_OLIVEIRA,
  ANNA_RINALDI,
  MARCO_SANTORO,
  AMARA_SOW,
  YUKI_TANAKA,
  MARIA_VASCONCELOS,
  LUC_VASSEUR,
];

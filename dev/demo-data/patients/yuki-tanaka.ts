import type { DemoPatient } from "../demo-patient";

/** Booked by phone: no birth date, history, consent or cycle yet. */
export const YUKI_TANAKA: DemoPatient = {
  details: {
    firstName: "Yuki",
    lastName: "Tanaka",
    phone: "+39 055 555 0192",
    notes: "First visit next week. Recommended by Marco Santoro.",
  },
  history: {},
  consent: "none",
  cycles: [],
};

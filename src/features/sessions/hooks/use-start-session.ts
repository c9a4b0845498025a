import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import { useRecordActions } from "../../../core/records/record-hooks";
import { createRecordId } from "../../../core/records/record-ids";
import type { PatientRecords } from "../../../core/records/record-types";
import { useServices } from "../../../core/services/services-context";
import { toCalendarDate } from "../../../i18n/calendar-date";
import type { StackParamList } from "../../../navigation/route-params";
import { findNewestOpenCycle } from "../../cycles/domain/cycle-order";
import { getCycleSessions } from "../domain/session-order";

type NavigationMethod = "navigate" | "replace";

/** Return these promises from `onPress`, so that the button ignores a second tap. */
interface SessionStarter {
  /** Opens today's session in the newest open cycle, creating it if needed, or else the cycle form. */
  startSession(): Promise<void>;
  /** Creates a session dated today and opens it. `replace` removes the current screen from the stack. */
  addSession(
    cycleId: string,
    navigationMethod?: NavigationMethod,
  ): Promise<void>;
}

export function useStartSession({
  patient,
  cycles,
  sessions,
}: PatientRecords): SessionStarter {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const { clock } = useServices();
  const { createRecord } = useRecordActions();
  const patientId = patient.id;

  function getToday(): string {
    return toCalendarDate(clock.getCurrentTime());
  }

  async function addSession(
    cycleId: string,
    navigationMethod: NavigationMethod = "navigate",
  ): Promise<void> {
    const id = createRecordId();
    // After a failed storage write the session stays in memory, and its screen offers the retry.
    await createRecord("sessions", {
      id,
      patientId,
      cycleId,
      date: getToday(),
    });
    const params = { patientId, sessionId: id };
    if (navigationMethod === "replace") navigation.replace("Session", params);
    else navigation.navigate("Session", params);
  }

  async function startSession(): Promise<void> {
    const cycle = findNewestOpenCycle(cycles);
    if (!cycle) {
      navigation.navigate("CycleForm", { patientId, startsSession: true });
      return;
    }
    const today = getToday();
    const session = getCycleSessions(sessions, cycle.id)
      .reverse()
      .find(({ date }) => date === today);
    if (session) {
      navigation.navigate("Session", { patientId, sessionId: session.id });
    } else {
      await addSession(cycle.id);
    }
  }

  return { startSession, addSession };
}

import { useState } from "react";

import { MAX_NOTE_LENGTH } from "../../../domain/limits";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { buildPlanMessage, computeAlarmTime } from "../../../domain/tripCheck/buildPlanMessage";
import { useServices } from "../../contexts/RuntimeContext";
import { useIsOwnTrip } from "../../hooks/Itinerary/useIsOwnTrip";
import { useSchedule } from "../../hooks/Itinerary/useSchedule";
import { useVehicle } from "../../hooks/Vehicle/useVehicle";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Notice } from "../Common/Notice";
import { SegmentedControl } from "../Common/SegmentedControl";
import { Sheet } from "../Common/Sheet";
import { TextField } from "../Common/TextField";

const TITLE = "Tell someone your plan";
const ALARM_DELAYS = [3, 12, 24].map((hours) => ({ value: hours, label: `${hours} hours` }));

interface PlanSheetProps {
  /** Has at least two stops. */
  trip: Itinerary;
  visible: boolean;
  onEditDates(): void;
  onClose(): void;
}

/** Stays mounted while hidden, so that the typed note survives a dismissal. */
export function PlanSheet({ trip, visible, onEditDates, onClose }: PlanSheetProps) {
  const { shareText, reportError } = useServices();
  const schedule = useSchedule(trip);
  const isOwnTrip = useIsOwnTrip(trip.id);
  const vehicle = useVehicle();
  const [openedAt] = useState(Date.now);
  const [alarmDelayHours, setAlarmDelayHours] = useState(ALARM_DELAYS[0].value);
  const [note, setNote] = useState("");
  const [hasShareFailed, setHasShareFailed] = useState(false);
  if (!visible) return null;

  if (!schedule.hasStartDate || computeAlarmTime(schedule, alarmDelayHours) < openedAt) {
    const footer = isOwnTrip && (
      <Button label="Set the start date" icon="calendar" onPress={onEditDates} />
    );
    return (
      <Sheet visible title={TITLE} onClose={onClose} footer={footer}>
        <AppText>
          {schedule.hasStartDate ? "This trip's dates have passed. " : ""}
          Your contact needs to know when you leave, and when to raise the alarm.
          {isOwnTrip ? "" : " Ask whoever shared this trip to set its start date."}
        </AppText>
      </Sheet>
    );
  }

  const message = buildPlanMessage({ trip, schedule, vehicle, alarmDelayHours, note });
  async function sendPlan() {
    try {
      await shareText(message);
      setHasShareFailed(false);
    } catch (error) {
      reportError(error);
      setHasShareFailed(true);
    }
  }

  return (
    <Sheet
      visible
      title={TITLE}
      subtitle="Someone who'll notice if you're late"
      onClose={onClose}
      footer={
        <>
          {hasShareFailed && <Notice tone="danger" message="Couldn't open sharing. Try again." />}
          <Button label="Send the plan" icon="paper-plane-outline" onPress={sendPlan} />
        </>
      }
    >
      <AppText variant="labelStrong">Raise the alarm if I’m late by</AppText>
      <SegmentedControl
        label="Raise the alarm if I'm late by"
        options={ALARM_DELAYS}
        value={alarmDelayHours}
        onChange={setAlarmDelayHours}
      />
      <TextField
        label="Anything else they should know"
        hint="Names, medical needs, satellite phone or beacon ID."
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Card>
        <AppText variant="label" selectable>
          {message}
        </AppText>
      </Card>
    </Sheet>
  );
}

import { Controller, useForm } from "react-hook-form";

import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useDeviceDate } from "../../hooks/Common/useDeviceDate";
import { useTripEditor } from "../../hooks/Itinerary/useTripEditor";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { DateTimeField } from "../Common/DateTimeField";
import { Sheet } from "../Common/Sheet";

interface TripDatesSheetProps {
  trip: Itinerary;
  onClose(): void;
}

const FIELDS = [
  { name: "startDate", label: "Start date", mode: "date" },
  { name: "departureTime", label: "Leave each day at", mode: "time" },
] as const;

/** Mount it to open it. */
export function TripDatesSheet({ trip, onClose }: TripDatesSheetProps) {
  const editTrip = useTripEditor();
  const today = useDeviceDate();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { startDate: trip.startDate ?? today, departureTime: trip.departureTime },
  });

  async function saveDates(changes: Partial<Pick<Itinerary, "startDate" | "departureTime">>) {
    if (await editTrip(trip.id, (current) => ({ ...current, ...changes }))) onClose();
  }

  return (
    <Sheet
      visible
      title="When do you leave?"
      subtitle={trip.title}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          loading={formState.isSubmitting}
          onPress={handleSubmit((values) => saveDates(values))}
        />
      }
    >
      {FIELDS.map(({ name, label, mode }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <DateTimeField
              label={label}
              mode={mode}
              value={field.value}
              defaultValue={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <AppText variant="label" tone="muted">
        Each day starts on the local time of the place where you wake up.
      </AppText>
      {trip.startDate !== null && (
        <Button
          label="Clear the date"
          variant="plain"
          size="small"
          onPress={() => saveDates({ startDate: null })}
        />
      )}
    </Sheet>
  );
}

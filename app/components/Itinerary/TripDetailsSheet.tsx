import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import type { z } from "zod";
import { itinerarySchema } from "../../../domain/schemas/itinerary";
import { useSingleFlight } from "../../hooks/Common/useSingleFlight";
import { FormSheet } from "../Common/FormSheet";
import { TextField } from "../Common/TextField";
import { VehicleClassControl } from "./VehicleClassControl";

const tripDetailsSchema = itinerarySchema.pick({ title: true, vehicleClass: true });
type TripDetails = z.infer<typeof tripDetailsSchema>;

interface TripDetailsSheetProps {
  title: string;
  submitLabel: string;
  initialValues: TripDetails;
  /** Resolves to whether it saved. After a failure the sheet stays open with its values. */
  onSubmit(details: TripDetails): Promise<boolean>;
  onClose(): void;
}

/** Mount it to open it. */
export function TripDetailsSheet(props: TripDetailsSheetProps) {
  const { title, submitLabel, initialValues, onSubmit, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tripDetailsSchema),
    defaultValues: initialValues,
  });
  const runSingleFlight = useSingleFlight();

  async function saveDetails(details: TripDetails) {
    if (await onSubmit(details)) onClose();
  }
  const submitForm = () => runSingleFlight(handleSubmit(saveDetails));

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      hasUnsavedText={formState.dirtyFields.title === true}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            label="Trip name"
            placeholder="Winter run north"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            error={fieldState.error?.message}
            autoFocus={initialValues.title === ""}
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="vehicleClass"
        render={({ field }) => (
          <VehicleClassControl value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}

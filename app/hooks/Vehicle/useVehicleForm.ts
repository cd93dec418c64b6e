import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import type { VehiclePreset } from "../../../domain/vehicle/presets";
import { toVehicleFormValues, vehicleFormSchema } from "../../../domain/vehicle/vehicleForm";
import { useAccount } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useSaveAttempt } from "../Common/useSaveAttempt";

export function useVehicleForm() {
  const navigation = useAppNavigation();
  const { getVehicle, saveVehicle } = useAccount().vehicle;
  const attemptSave = useSaveAttempt();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: toVehicleFormValues(getVehicle()),
  });

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    control,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit(async (vehicle) =>
      setIsSaved(await attemptSave(saveVehicle(vehicle))),
    ),
    applyPreset: ({ values }: VehiclePreset) =>
      reset({ ...getValues(), ...values }, { keepDefaultValues: true }),
    isConfirmingDiscard: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { useSingleFlight } from "./useSingleFlight";

/** A form of one text field. Spread `fieldProps` on its `TextField`. */
export function useTextForm(
  schema: z.ZodType<string, string>,
  initialText: string | undefined,
  onSubmit: (text: string, resetForm: () => void) => unknown,
) {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText ?? "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control, name: "text" });
  const runSingleFlight = useSingleFlight();
  const resetForm = () => reset();
  const submitForm = () => runSingleFlight(handleSubmit(({ text }) => onSubmit(text, resetForm)));

  return {
    fieldProps: {
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: field.onChange,
      onSubmitEditing: submitForm,
    },
    isSubmitting: formState.isSubmitting,
    submitForm,
    resetForm,
    isDirty: formState.isDirty,
  };
}

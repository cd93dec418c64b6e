import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { isDraftEmpty, journalFormSchema } from "../../../domain/journal/journalDraft";
import { useAccount } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useSaveAttempt } from "../Common/useSaveAttempt";
import { useSingleFlight } from "../Common/useSingleFlight";
import type { EntryDraft } from "./useEntryDraft";

export function useEntryForm({ trip, initialDraft, getDraft, updateDraft }: EntryDraft) {
  const navigation = useAppNavigation();
  const { journal } = useAccount();
  const attemptSave = useSaveAttempt();
  const runSingleFlight = useSingleFlight();
  const { date, note, kmText } = initialDraft;
  const { control, handleSubmit, formState, getValues, setError, subscribe } = useForm({
    resolver: zodResolver(journalFormSchema),
    defaultValues: { date, note, kmText },
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(values) }),
    [subscribe, updateDraft],
  );

  /** Returns to the timeline, or puts it in this screen's place when Follow opened the entry. */
  function showJournal() {
    navigation.popTo("Journal", { tripId: trip.id });
  }

  async function saveEntry() {
    const draft = { ...getDraft(), ...getValues(), tripTitle: trip.title };
    if (isDraftEmpty(draft)) {
      setError("note", { message: "Write a note, or add the distance or a photo." });
    } else if (await attemptSave(journal.saveEntry(draft))) {
      showJournal();
    }
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    submitForm: () => runSingleFlight(handleSubmit(saveEntry)),
  };
}

export type EntryFormControl = ReturnType<typeof useEntryForm>["control"];

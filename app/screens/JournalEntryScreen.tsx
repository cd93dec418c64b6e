import { Button } from "../components/Common/Button";
import { Header } from "../components/Common/Header";
import { Notice } from "../components/Common/Notice";
import { Screen } from "../components/Common/Screen";
import { EntryFields } from "../components/Journal/EntryFields";
import { EntryMenu } from "../components/Journal/EntryMenu";
import { EntryPhotos } from "../components/Journal/EntryPhotos";
import { useEntryDraft } from "../hooks/Journal/useEntryDraft";
import { useEntryForm } from "../hooks/Journal/useEntryForm";
import { usePhotoImport } from "../hooks/Journal/usePhotoImport";
import type { RootScreenProps } from "../navigation/routes";

export function JournalEntryScreen({ navigation, route }: RootScreenProps<"JournalEntry">) {
  const draft = useEntryDraft(route.params);
  const form = useEntryForm(draft);
  const photoImport = usePhotoImport(draft);
  const { id, baseUpdatedAt } = draft.initialDraft;

  return (
    <Screen
      scroll
      testID="journal-entry-screen"
      header={
        <Header
          title={baseUpdatedAt === null ? "New entry" : "Edit entry"}
          subtitle={draft.trip.title}
          onBack={navigation.goBack}
          right={<EntryMenu entryId={id} disabled={photoImport.isImporting} />}
        />
      }
      footer={
        <Button
          label={photoImport.isImporting ? "Adding photos…" : "Save entry"}
          loading={form.isSaving || photoImport.isImporting}
          onPress={form.submitForm}
        />
      }
    >
      {draft.hasWriteFailed && (
        <Notice
          tone="danger"
          title="This draft isn't being kept"
          message="Free some space on this phone, then save the entry."
        />
      )}
      {draft.isRestored && <Notice icon="create" message="Your draft, just as you left it." />}
      <EntryFields control={form.control} />
      <EntryPhotos draft={draft} photoImport={photoImport} />
    </Screen>
  );
}

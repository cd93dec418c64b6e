import { formatDate } from "../../../domain/format/dates";
import { useAccount } from "../../contexts/RuntimeContext";
import { useJournalDrafts } from "../../hooks/Journal/useJournal";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

interface DraftNoticesProps {
  tripId: string;
}

export function DraftNotices({ tripId }: DraftNoticesProps) {
  const navigation = useAppNavigation();
  const { journal } = useAccount();
  return useJournalDrafts(tripId).map(({ id, date }) => (
    <Notice
      key={id}
      tone="primary"
      icon="create"
      title={journal.getEntry(id) ? "Changes not saved yet" : "Unfinished entry"}
      message={`Carry on with ${formatDate(date)}`}
      onPress={() => navigation.navigate("JournalEntry", { tripId, entryId: id })}
    />
  ));
}

import { useOrphanedJournals } from "../../hooks/Journal/useOrphanedJournals";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

/** The way in to each journal whose trip another phone deleted. */
export function OrphanedJournalNotices() {
  const navigation = useAppNavigation();
  return useOrphanedJournals().map(({ id, title }) => (
    <Notice
      key={id}
      tone="warning"
      icon="book"
      title={`Journal kept from ${title}`}
      message="The trip was deleted on another phone, but what you wrote is still here."
      onPress={() => navigation.navigate("Journal", { tripId: id })}
    />
  ));
}

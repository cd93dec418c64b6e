import { useStore } from "zustand";
import { formatCount } from "../../../domain/format/quantities";
import { useAccount } from "../../contexts/RuntimeContext";
import { Notice } from "../Common/Notice";

export function UnreadableTripsNotice() {
  const { store } = useAccount().itineraries;
  const tripCount = useStore(store, (state) => state.unreadableIds.length);
  const needsAppUpdate = useStore(store, (state) => state.needsAppUpdate);
  if (needsAppUpdate) {
    return (
      <Notice
        tone="warning"
        title="Update Saltbush to see all your trips"
        message="This version can't open a trip in your account. Nothing has been deleted."
      />
    );
  }
  if (tripCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(tripCount, "trip")} on this phone couldn't be opened`}
      message="Nothing has been deleted. A trip that was backed up comes back when you have signal."
    />
  );
}

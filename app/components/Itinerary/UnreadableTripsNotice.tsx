import { useStore } from "zustand";
import { formatCount } from "../../../domain/format/quantities";
import { useAccount } from "../../contexts/RuntimeContext";
import { Notice } from "../Common/Notice";

export function UnreadableTripsNotice() {
  const tripCount = useStore(useAccount().itineraries.store, (state) => state.unreadableIds.length);
  if (tripCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(tripCount, "trip")} on this phone couldn't be opened`}
      message="Nothing has been deleted. A trip that was backed up comes back when you have signal."
    />
  );
}

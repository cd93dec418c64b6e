import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useVoice } from "../../hooks/Follow/useVoice";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Button } from "../Common/Button";
import { Sheet } from "../Common/Sheet";
import { ToggleRow } from "../Common/ToggleRow";
import { CarNavigationButton } from "./CarNavigationButton";

interface DriveOptionsSheetProps {
  trip: Itinerary;
  nextStopIndex: number;
  onClose: () => void;
}

export function DriveOptionsSheet({ trip, nextStopIndex, onClose }: DriveOptionsSheetProps) {
  const navigation = useAppNavigation();
  const { follow } = useAccount();
  const { isMuted, toggleMuted } = useVoice();

  function leaveScreen() {
    onClose();
    navigation.goBack();
  }

  return (
    <Sheet
      visible
      title={trip.title}
      subtitle="Warnings carry on while you use other screens or apps."
      onClose={onClose}
    >
      <ToggleRow title="Spoken warnings" value={!isMuted} onValueChange={toggleMuted} />
      <CarNavigationButton trip={trip} firstStopIndex={nextStopIndex} size="large" />
      <Button
        label="Leave the map"
        icon="arrow-back"
        variant="tinted"
        size="large"
        onPress={leaveScreen}
      />
      <Button label="Finish for today" icon="flag" size="large" onPress={follow.finishFollowing} />
    </Sheet>
  );
}

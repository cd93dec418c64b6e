import { useAppNavigation } from "../../navigation/useAppNavigation";
import { EmptyState } from "../Common/EmptyState";
import { Header } from "../Common/Header";
import { Screen } from "../Common/Screen";

/** The screen of a trip that was deleted, on this phone or another, while it was open. */
export function MissingTrip() {
  const navigation = useAppNavigation();
  return (
    <Screen scroll header={<Header title="Trip" onBack={navigation.goBack} />}>
      <EmptyState
        landscape="plain"
        title="This trip isn't here any more"
        message="It may have been deleted on another phone."
        action={{ label: "Back to Trips", onPress: navigation.popToTop }}
      />
    </Screen>
  );
}

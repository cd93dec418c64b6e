import { Header } from "../components/Common/Header";
import { SafetyButton } from "../components/Common/SafetyButton";
import { Screen } from "../components/Common/Screen";
import { AccountActions } from "../components/Profile/AccountActions";
import { DeviceSections } from "../components/Profile/DeviceSections";
import { GuestCard } from "../components/Profile/GuestCard";
import { MemberSections } from "../components/Profile/MemberSections";
import { useAccount } from "../contexts/RuntimeContext";
import { useAppNavigation } from "../navigation/useAppNavigation";

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const isGuest = useAccount().accountId === null;
  return (
    <Screen
      scroll
      edges={["top"]}
      header={
        <Header
          title="Profile"
          subtitle={isGuest ? "Not signed in" : "You and your rig"}
          right={<SafetyButton onPress={() => navigation.navigate("Safety")} />}
        />
      }
    >
      {isGuest ? <GuestCard /> : <MemberSections />}
      <DeviceSections />
      {!isGuest && <AccountActions />}
    </Screen>
  );
}

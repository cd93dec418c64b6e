import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";

export function GuestCard() {
  const navigation = useAppNavigation();
  return (
    <GradientCard
      icon="cloud-upload"
      title="Back up your trips"
      message="They're only on this phone. Sign in to keep them safe and share them with your convoy."
    >
      <Button label="Sign in" variant="light" onPress={() => navigation.navigate("SignIn")} />
    </GradientCard>
  );
}

import { ChecklistSection } from "../components/Checklist/ChecklistSection";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { PositionSections } from "../components/Safety/PositionSections";
import type { RootScreenProps } from "../navigation/routes";

export function SafetyScreen({ navigation }: RootScreenProps<"Safety">) {
  return (
    <Screen
      scroll
      testID="safety-screen"
      header={<Header title="Safety" subtitle="Works without signal" onBack={navigation.goBack} />}
    >
      <PositionSections />
      <ChecklistSection />
    </Screen>
  );
}

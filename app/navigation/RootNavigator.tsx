import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useRuntime } from "../contexts/RuntimeContext";
import { DownloadsScreen } from "../screens/DownloadsScreen";
import { FollowScreen } from "../screens/FollowScreen";
import { ItineraryEditorScreen } from "../screens/ItineraryEditorScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { RouteDetailScreen } from "../screens/RouteDetailScreen";
import { SplitDaysScreen } from "../screens/SplitDaysScreen";
import { TripCheckScreen } from "../screens/TripCheckScreen";
import { VehicleScreen } from "../screens/VehicleScreen";
import { LegPlacesScreen } from "../screens/LegPlacesScreen";
import { PlaceDetailScreen } from "../screens/PlaceDetailScreen";
import { StopSearchScreen } from "../screens/StopSearchScreen";
import { ChecklistScreen } from "../screens/ChecklistScreen";
import { JournalEntryScreen } from "../screens/JournalEntryScreen";
import { JournalScreen } from "../screens/JournalScreen";
import { NearestServicesScreen } from "../screens/NearestServicesScreen";
import { SafetyScreen } from "../screens/SafetyScreen";
import { SharedTripScreen } from "../screens/SharedTripScreen";
import { HomeTabs } from "./HomeTabs";
import type { RootStackParams } from "./routes";

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { accountId, isGuest } = useRuntime().session.store.getState();
  return (
    <Stack.Navigator
      initialRouteName={accountId !== null || isGuest ? "Home" : "SignIn"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="ItineraryEditor" component={ItineraryEditorScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="Follow" component={FollowScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="TripCheck" component={TripCheckScreen} />
      <Stack.Screen name="SplitDays" component={SplitDaysScreen} />
      <Stack.Screen name="Vehicle" component={VehicleScreen} />
      <Stack.Screen name="StopSearch" component={StopSearchScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="LegPlaces" component={LegPlacesScreen} />
      <Stack.Screen name="Journal" component={JournalScreen} />
      <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
      <Stack.Screen name="Safety" component={SafetyScreen} />
      <Stack.Screen name="NearestServices" component={NearestServicesScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="SharedTrip" component={SharedTripScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
    </Stack.Navigator>
  );
}

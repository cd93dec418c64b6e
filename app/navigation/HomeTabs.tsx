import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ExploreScreen } from "../screens/ExploreScreen";
import { ProfileScreen } from "../screens/ProfileScreen";
import { TripsScreen } from "../screens/TripsScreen";
import type { HomeTabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      initialRouteName="Trips"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { StopRange } from "../../domain/itinerary/findInsertionIndex";
import type { ServiceCategory } from "../../domain/safety/nearestServices";
import type { SearchResult } from "../../domain/schemas/search";
import type { PaywallReason } from "../../domain/entitlements/entitlements";

export type HomeTabParams = {
  Explore: undefined;
  Trips: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  ItineraryEditor: { tripId: string };
  RouteDetail: { routeId: string };
  StopSearch: { tripId?: string } | undefined;
  PlaceDetail: { result: SearchResult; tripId?: string; range?: StopRange };
  LegPlaces: { tripId: string } & StopRange;
  TripCheck: { tripId: string };
  SplitDays: { tripId: string };
  Vehicle: undefined;
  Follow: { tripId: string };
  Downloads: undefined;
  Journal: { tripId: string };
  JournalEntry: { tripId: string; entryId?: string; km?: number };
  Safety: undefined;
  NearestServices: { category: ServiceCategory };
  Checklist: { checklistId: string };
  Paywall: { reason: PaywallReason | null };
  SharedTrip: { token: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

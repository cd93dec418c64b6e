import type { Severity, Topic } from "../../domain/tripCheck/findings";
import type { IconName } from "../components/Common/Icon";
import type { Tone } from "./colors";

export const SEVERITY_TONES: Record<Severity, Tone> = {
  danger: "danger",
  warning: "warning",
  unknown: "neutral",
  info: "info",
  ok: "success",
};

export const TOPIC_ICONS: Record<Topic, IconName> = {
  fuel: "gas-station",
  outlet: "gas-station-off",
  roads: "road-variant",
  crossings: "waves",
  permit: "document-text",
  closure: "calendar",
  road_reports: "rainy",
  daylight: "moon",
  long_day: "time",
  water: "water",
  offline: "cloud-download",
};

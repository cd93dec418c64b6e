import { useState } from "react";
import { getDeviceDate } from "../../../domain/schedule/calendar";

/** The phone's date, as `YYYY-MM-DD`, when the component mounted. */
export function useDeviceDate(): string {
  const [date] = useState(() => getDeviceDate(Date.now()));
  return date;
}

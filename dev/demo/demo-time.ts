import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { toDeviceTime, type ZonedTime } from "@/domain/local-time";

/** Returns `hour` (19.5 is 19:30) on the day `dayOffset` days from `now`. */
export function getDemoTime(now: number, dayOffset: number, hour: number): ZonedTime {
  return toDeviceTime(startOfDay(addDays(now, dayOffset)).setMinutes(hour * 60));
}

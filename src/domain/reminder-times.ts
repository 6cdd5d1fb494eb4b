import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";

const SUGGESTION_COUNT = 3;
const MORNING_HOUR = 9;
const EVENING_HOUR = 19;

export function getDefaultFireTime(now: number): number {
  return startOfMinute(addHours(now, 1)).getTime();
}

/** Returns the editor's one-tap times, earliest first. */
export function listSuggestedTimes(now: number): { label: string; fireAt: number }[] {
  const getHourOnDay = (dayOffset: number, hour: number): number =>
    setHours(startOfDay(addDays(now, dayOffset)), hour).getTime();
  const defaultFireAt = getDefaultFireTime(now);
  const laterTimes = [
    { label: "Tonight", fireAt: getHourOnDay(0, EVENING_HOUR) },
    { label: "Tomorrow", fireAt: getHourOnDay(1, MORNING_HOUR) },
    { label: "Next week", fireAt: getHourOnDay(7, MORNING_HOUR) },
  ];
  return [
    { label: "In an hour", fireAt: defaultFireAt },
    ...laterTimes.filter(({ fireAt }) => fireAt > defaultFireAt),
  ].slice(0, SUGGESTION_COUNT);
}

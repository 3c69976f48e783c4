import { formatCount } from "../text/formatText";

/** Returns "Same day", "1 day" or "3 days". */
export function formatLeadTime(dayCount: number): string {
  return dayCount === 0 ? "Same day" : formatCount(dayCount, "day");
}

/** Returns "On the day", "1 day before" or "3 days before". */
export function formatLeadTimeOption(dayCount: number): string {
  return dayCount === 0 ? "On the day" : `${formatCount(dayCount, "day")} before`;
}

/** Figures by corpus split, then measure, then text form. */
export type Report = Record<string, Record<string, Record<string, number>>>;

/** Describes each figure of `baseline` that `report` lacks or does not reach. */
export function findRegressions(report: Report, baseline: Report): string[] {
  const regressions: string[] = [];
  for (const [split, measures] of Object.entries(baseline)) {
    for (const [measure, forms] of Object.entries(measures)) {
      for (const [form, expected] of Object.entries(forms)) {
        const actual = report[split]?.[measure]?.[form] ?? 0;
        if (actual < expected)
          regressions.push(`${measure} (${split}, ${form}): actual=${actual}, baseline=${expected}`);
      }
    }
  }
  return regressions;
}

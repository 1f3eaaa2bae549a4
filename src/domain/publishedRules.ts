// server/tests/publishing/test_published_rules.py checks the JSON file against the server's rules.
import type {components} from '@/api/schema';

import rules from './publishedRules.json';
import type {Subtype} from './types';

export const ANALYTICS_RETENTION_DAYS = rules.analyticsRetentionDays;

interface SizeRule {
  metric: components['schemas']['SizeMetric'];
  /** The smallest sizes of grades S, A and B. */
  thresholds: number[];
}

/** A project is graded by the first rule whose metric its source states. */
export function listSizeRules(subtype: Subtype): SizeRule[] {
  const thresholdsByMetric: Record<string, number[]> = rules.sizeThresholds[subtype];
  return Object.entries(thresholdsByMetric).map(([metric, thresholds]) => ({
    metric: metric as SizeRule['metric'],
    thresholds,
  }));
}

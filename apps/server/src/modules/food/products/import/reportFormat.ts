import path from 'node:path';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { ImportReport } from './importProducts';

export function formatProgress({ position, rowCount }: ImportReport): string {
  const percentage = Math.floor(position.fraction * 100);
  return `${path.basename(position.filePath)}: ${percentage}% read, ${rowCount} rows processed`;
}

export function formatResourceUsage(): string {
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  return `Finished in ${process.uptime().toFixed(1)} s, peak memory ${peakMemoryMb} MB`;
}

export function formatSummary(report: ImportReport): string {
  const rejections = Object.entries(report.rejections).sort(
    ([, first], [, second]) => second.count - first.count,
  );
  return [
    `Rows read: ${report.rowCount}`,
    `Added: ${report.insertedCount}`,
    `Updated: ${report.updatedCount}`,
    `Unchanged or superseded: ${report.unchangedCount}`,
    `Rejected: ${sumBy(rejections, ([, { count }]) => count)}`,
    ...rejections.map(
      ([reason, { count, firstReference }]) => `  ${reason}: ${count} (first: ${firstReference})`,
    ),
  ].join('\n');
}

const REPORT_COUNT = 20;

/** Prints about 20 progress lines over a task, to stderr so that stdout holds only results. */
export function reportProgress(
  taskName: string,
  completedCount: number,
  totalCount: number,
): void {
  const interval = Math.ceil(totalCount / REPORT_COUNT);
  if (completedCount % interval === 0 || completedCount === totalCount) {
    process.stderr.write(`${taskName}: ${completedCount}/${totalCount}\n`);
  }
}

const LATENCY_MILLISECONDS = 3000;

export function simulateLatency(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, LATENCY_MILLISECONDS));
}

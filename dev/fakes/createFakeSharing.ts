import type { Sharing } from '../../src/services/sharing/Sharing';

export const SHARING_OUTCOMES = ['success', 'error'] as const;

interface FakeSharing extends Sharing {
  outcome: (typeof SHARING_OUTCOMES)[number];
  readonly sharedTexts: string[];
  onShare?: (text: string) => void;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    outcome: 'success',
    sharedTexts: [],
    async shareText(text) {
      if (sharing.outcome === 'error') {
        throw new Error('Simulated share sheet failure');
      }
      sharing.sharedTexts.push(text);
      sharing.onShare?.(text);
    },
  };
  return sharing;
}

import { useEffect, useState } from 'react';
import type { PreviewServices } from '../preview/createPreviewServices';

/** Shows what the phone's share sheet would receive. */
export function SharedText({ sharing }: Pick<PreviewServices, 'sharing'>) {
  const [text, setText] = useState<string>();

  useEffect(() => {
    sharing.onShare = setText;
  }, [sharing]);

  if (!text) {
    return null;
  }
  return (
    <fieldset>
      <legend>Share sheet</legend>
      <p dir="auto">{text}</p>
      <button autoFocus onClick={() => setText(undefined)}>
        Close
      </button>
    </fieldset>
  );
}

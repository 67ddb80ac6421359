import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

type ModelStatus = 'loading' | 'ready' | 'failed';

/** Loads the recognition model on mount, unless the recognizer already holds it. */
export function useModelStatus(): ModelStatus {
  const { recognizer } = useServices();
  const [status, setStatus] = useState<ModelStatus>('loading');

  useEffect(() => {
    recognizer.loadModel().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [recognizer]);

  return status;
}

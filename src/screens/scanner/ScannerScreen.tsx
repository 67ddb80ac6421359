import { useCallback, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ScanAttempt } from './ScanAttempt';
import { useCameraPermission } from './useCameraPermission';

/** Each retake, retry and return from Result mounts a new attempt, which resets all of its state. */
export function ScannerScreen({ navigation }: RootScreenProps<'Scanner'>) {
  const permission = useCameraPermission();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const restartScan = useCallback(
    () => setAttemptIndex(index => index + 1),
    [],
  );

  // Restarting at once would replace the review while Result slides in over it.
  function restartScanOnReturn(): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      restartScan();
    });
  }

  return (
    <ScanAttempt
      key={attemptIndex}
      permission={permission}
      onRestart={restartScan}
      onSaved={restartScanOnReturn}
    />
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SetOpenSheetCountContext } from './sheetContexts';
import { ToastProvider } from './ToastProvider';

/** Draws sheets above `children` and toasts above sheets. Sheet content sees only contexts above it. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <ToastProvider>
      {/* A modal sheet hides its siblings from VoiceOver. This view keeps the toast out of them. */}
      <View collapsable={false} style={styles.layer}>
        <SetOpenSheetCountContext value={setOpenSheetCount}>
          <BottomSheetModalProvider>
            <View
              collapsable={false}
              importantForAccessibility={
                openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
              }
              style={styles.layer}
            >
              {children}
            </View>
          </BottomSheetModalProvider>
        </SetOpenSheetCountContext>
      </View>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

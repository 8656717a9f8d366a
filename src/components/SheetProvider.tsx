import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers while `isOpen`. `aria-modal` does not do so on a View. */
export function useModalAccessibility(isOpen: boolean): void {
  useEffect(() => {
    if (isOpen) {
      useOpenSheetCount.setState(count => count + 1);
      return () => useOpenSheetCount.setState(count => count - 1);
    }
  }, [isOpen]);
}

/** Draws sheets above `children`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const hasOpenSheet = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <View
        // Otherwise a change of the props below would re-parent the native stack.
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={
          hasOpenSheet ? 'no-hide-descendants' : 'auto'
        }
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { useState } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { App } from '../App';
import { DevPanel } from './panel/DevPanel';
import type { Environment } from './panel/EnvironmentContext';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDTH_FOR_SIDE_PANEL = 820;

/** The app with the dev panel: beside it in a wide window, else behind a tab at the right edge. */
export function DevelopmentApp({ environment }: { environment: Environment }) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_SIDE_PANEL;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phone : styles.root}>
        <App services={environment.services} />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.phone : StyleSheet.absoluteFill}>
          <DevPanel environment={environment} />
        </View>
      )}
      {!isWide && (
        <Pressable
          testID="dev-panel-toggle"
          role="button"
          aria-label="Dev panel"
          hitSlop={8}
          style={styles.toggle}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  wideRoot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 12,
    backgroundColor: '#D9DADF',
  },
  phone: {
    width: PHONE_SIZE.width,
    height: '100%',
    maxHeight: PHONE_SIZE.height,
    borderRadius: 20,
    overflow: 'hidden',
  },
  toggle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 8,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#9BA1AB',
  },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
  useSafeAreaFrame,
} from 'react-native-safe-area-context';

import { useTheme } from '../../theme/useTheme';

function KeyboardAvoidingContent({ children }: PropsWithChildren): ReactElement {
  // The keyboard's position is relative to the window, and a screen starts below its top bar.
  const { y: screenTop } = useSafeAreaFrame();

  return (
    <KeyboardAvoidingView
      // On Android, react-native-navigation already resizes the screen.
      enabled={Platform.OS === 'ios'}
      behavior="padding"
      keyboardVerticalOffset={screenTop}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The safe area excludes every bar that covers the screen, such as a floating iOS tab bar. */
export function ScreenRoot({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.background }]}>
      {/* Without `initialMetrics`, a screen is empty at the start of its transition. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SafeAreaView style={styles.fill}>
          <KeyboardAvoidingContent>{children}</KeyboardAvoidingContent>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

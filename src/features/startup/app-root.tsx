import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useActiveScheme } from '@/constants/color-scheme';
import { ThemeContext, THEMES } from '@/constants/theme';
import { OwnerGate } from '@/features/database/owner-gate';

import { withFocus } from './focus-layout';
import { launch } from './lifecycle';
import { paintWindow } from './paint-window';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = { Fraunces_600SemiBold, Outfit_500Medium, Outfit_600SemiBold, Outfit_800ExtraBold };

export function AppRoot() {
  const theme = THEMES[useActiveScheme()];
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isLaunched, setLaunched] = useState(false);
  const isReady = isLaunched && (hasFonts || fontError !== null);

  useEffect(() => void launch().then(() => setLaunched(true)), []);
  useEffect(() => paintWindow(theme), [theme]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <OwnerGate>
          <Stack
            screenLayout={withFocus}
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.page } }}
          />
        </OwnerGate>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

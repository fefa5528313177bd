import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { useToast } from '@/hooks/use-toast';
import { THEME_PREFERENCES, type ThemePreference } from '@/lib/preferences';
import { usePreferences } from '@/store/preferences-provider';

import { ThemeThumbnail } from './theme-thumbnail';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';

const THEME_LABELS: Record<ThemePreference, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemePicker(): ReactNode {
  const palette = usePalette();
  const { preferences, setPreference } = usePreferences();
  const { reportFailure } = useToast();

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {THEME_PREFERENCES.map((theme) => (
        <AppPressable
          key={theme}
          role="radio"
          aria-checked={theme === preferences.theme}
          color="surface"
          pressedColor="surfacePressed"
          style={[
            styles.option,
            { borderColor: theme === preferences.theme ? palette.primary : palette.surface },
          ]}
          onPress={() => reportFailure(setPreference('theme', theme))}
        >
          <ThemeThumbnail theme={theme} />
          <AppText variant="control" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
            {THEME_LABELS[theme]}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
  option: { flex: 1, gap: SPACING.sm, padding: SPACING.sm, borderWidth: 2, borderRadius: RADII.card },
  label: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DataSections } from '@/components/settings/data-sections';
import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsSection } from '@/components/settings/settings-section';
import { ThemePicker } from '@/components/settings/theme-picker';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollGradient } from '@/components/ui/scroll-gradient';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/layout';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { useServices } from '@/store/services-context';

export default function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const paddingBottom = useBottomMargin();

  return (
    <Screen>
      <ScreenHeader title="Settings" hasBackButton />
      <View style={styles.viewport}>
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <SectionLabel title="Theme" />
          <ThemePicker />
          <DataSections />
          <SettingsSection
            title="About"
            helpText="Jot it down. Tick it off. No account, no ads, no tracking."
          >
            <SettingsRow icon="info" label="Jotick" detail={`Version ${appVersion}`} />
          </SettingsSection>
        </ScrollView>
        <ScrollGradient edge="top" />
        <ScrollGradient edge="bottom" height={paddingBottom} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
});

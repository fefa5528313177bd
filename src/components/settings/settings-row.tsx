import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  isDisabled?: boolean;
  /** Without it, the row only shows information. */
  onPress?: () => void;
}

export function SettingsRow({ icon, label, detail, isDisabled, onPress }: Props): ReactNode {
  const palette = usePalette();
  const content = (
    <>
      <Icon name={icon} color="primary" />
      <View style={[styles.content, { borderColor: palette.separator }]}>
        <View style={[styles.text, !onPress && styles.informationText]}>
          <AppText variant="rowLabel">{label}</AppText>
          {detail !== undefined && (
            <AppText variant="secondary" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-right" size="field" color="textMuted" />}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={detail}
      pressedColor="surfacePressed"
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onPress()}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  // The negative margin moves the first row's separator outside the section, which clips it.
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.sheetRow,
    marginTop: -1,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.lg,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
  informationText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

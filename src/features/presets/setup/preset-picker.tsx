import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSetup, getStartPreset } from '../../../application/presets/setups';
import { useRecords, useSelector } from '../../../application/react/hooks';
import type { Preset } from '../../../domain/presets/preset';
import { listPresets } from '../../../domain/presets/preset-order';
import { i18n } from '../../../i18n/i18n';
import { describePatternUse } from '../../../text/breath/describe-breath';
import { describePresetWithSound } from '../../../text/presets/describe-preset';
import { getPresetLabel, getPresetName } from '../../../text/presets/preset-names';
import { Button } from '../../../ui/inputs/button';
import { OptionList } from '../../../ui/inputs/option-list';
import { Touchable } from '../../../ui/inputs/touchable';
import { Sheet } from '../../../ui/overlays/sheet';
import { Icon } from '../../../ui/theme/icon';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../../ui/theme/tokens';
import { NewPresetButton } from '../preset-buttons';

const MIN_PILL_HEIGHT = 36;

interface PresetPickerProps {
  /** The preset of the setup, with the changes made on the screen. */
  preset: Preset;
  onSelect: (preset: Preset) => unknown;
}

export function PresetPicker({ preset, onSelect }: PresetPickerProps): ReactElement {
  const { mode } = preset;
  const theme = useTheme();
  const presets = listPresets(useRecords('presets'), mode);
  const recipes = useRecords('mixes');
  const [isOpen, setIsOpen] = useState(false);
  const startPreset = useSelector((core) => getStartPreset(core, getSetup(core, mode)));
  const selectedName = getPresetLabel(startPreset);
  const label =
    mode === 'breathe'
      ? i18n.t('Pattern', {}, { comment: 'A breathing pattern' })
      : i18n.t('Preset');
  const options = presets.map((storedPreset) => ({
    value: storedPreset.id,
    label: getPresetName(storedPreset),
    detail: [describePatternUse(storedPreset), describePresetWithSound(storedPreset, recipes)]
      .filter(Boolean)
      .join('\n'),
  }));

  function selectPresetId(presetId: string | undefined): void {
    setIsOpen(false);
    const nextPreset = presets.find(({ id }) => id === presetId);
    if (nextPreset) onSelect(nextPreset);
  }

  function openPresets(): void {
    setIsOpen(false);
    router.navigate({ pathname: '/presets', params: { mode } });
  }

  return (
    <View style={styles.container}>
      <Touchable
        label={label}
        aria-valuetext={selectedName}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: theme.accentTint }]}>
          <Text variant="secondary" tone="accent" numberOfLines={2} style={styles.name}>
            {selectedName}
          </Text>
          <Icon name="chevronDown" size={16} tone="accent" />
        </View>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={i18n.t('Edit presets')}
              onPress={openPresets}
              style={styles.action}
            />
            <NewPresetButton
              mode={mode}
              isFromSetup
              variant="secondary"
              label={startPreset.isEdited ? i18n.t('Save as preset') : i18n.t('New preset')}
              onOpenEditor={() => setIsOpen(false)}
              style={styles.action}
            />
          </View>
        }
      >
        <OptionList
          label={label}
          options={options}
          value={startPreset.isEdited ? undefined : startPreset.id}
          onChange={selectPresetId}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-end' },
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    // Two lines are as high as the touch target, so a long name does not grow the header.
    paddingVertical: SPACING.xs,
    minHeight: MIN_PILL_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1, fontWeight: '600' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});

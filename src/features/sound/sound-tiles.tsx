import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { getMixLibrary } from '../../application/presets/setups';
import { useSelector } from '../../application/react/hooks';
import { AMBIENCE_MIXES } from '../../domain/sound/built-in-mixes';
import { findMix } from '../../domain/sound/mix-list';
import type { SoundChoice } from '../../domain/sound/sound-choice';
import { i18n } from '../../i18n/i18n';
import { getMixLabel, getMixName, sortMixes } from '../../text/sound/sound-names';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { Touchable } from '../../ui/inputs/touchable';
import { Icon, type IconName } from '../../ui/theme/icon';
import { Text, useFontScale } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../ui/theme/tokens';
import { EditMixesButton } from './saved-mixes';
import { getMixIcon, listStemLabels } from './stem-options';
import type { MixEditor } from './use-mix-editor';

// Above this font scale, a row holds half as many tiles.
const MAX_COMPACT_FONT_SCALE = 1.2;

const STEM_COUNT = 3;

interface TileProps {
  label: string;
  /** A tile with an icon is half as wide as one with a `detail`. */
  icon?: IconName;
  detail?: string;
  minDetailLineCount?: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

function Tile({
  label,
  icon,
  detail,
  minDetailLineCount = 1,
  isSelected,
  isDisabled,
  onSelect,
}: TileProps): ReactElement {
  const theme = useTheme();
  const tone = isSelected ? 'accent' : 'text';
  const fontScale = useFontScale();
  const detailHeight = minDetailLineCount * TYPOGRAPHY.caption.lineHeight * fontScale;
  const widthFactor = fontScale > MAX_COMPACT_FONT_SCALE ? 2 : 1;
  const width: DimensionValue = `${(icon ? 25 : 50) * widthFactor}%`;
  const colors = isSelected
    ? { backgroundColor: theme.accentTint, borderColor: theme.accent }
    : { backgroundColor: theme.surface, borderColor: theme.surface };
  return (
    <PressGuardView style={[styles.cell, { width }]}>
      <Touchable
        label={label}
        accessibilityRole="radio"
        accessibilityHint={detail}
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={onSelect}
        style={[styles.tile, icon && styles.iconTile, colors]}
      >
        {icon ? (
          <>
            <Icon name={icon} tone={tone} />
            <Text variant="caption" tone={tone} isCentered>
              {label}
            </Text>
          </>
        ) : (
          <>
            <Text
              variant="secondary"
              tone={tone}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.heading}
            >
              {label}
            </Text>
            <Text variant="caption" style={{ minHeight: detailHeight }}>
              {detail}
            </Text>
          </>
        )}
      </Touchable>
    </PressGuardView>
  );
}

/** One tile for each sound that the mode can have. A tap selects and plays it. */
export function SoundTiles({ editor }: { editor: MixEditor }): ReactElement {
  const { recipes, defaultMixId } = useSelector(getMixLibrary);
  const { unsavedMix } = editor;
  const defaultMix = findMix(recipes, defaultMixId);

  function getChoiceProps(sound: SoundChoice): Pick<TileProps, 'isSelected' | 'onSelect'> {
    return { isSelected: isEqual(sound, editor.sound), onSelect: () => editor.selectSound(sound) };
  }

  return (
    <PressGuardView accessibilityRole="radiogroup" aria-label={i18n.t('Sounds')}>
      <View style={styles.grid}>
        <Tile
          label={i18n.t('Off (sound)', {}, { message: 'Off' })}
          icon="mute"
          {...getChoiceProps({ type: 'off' })}
        />
        {AMBIENCE_MIXES.map((mix) => (
          <Tile
            key={mix.id}
            label={getMixName(mix)}
            icon={getMixIcon(mix)}
            {...getChoiceProps({ type: 'mix', mixId: mix.id })}
          />
        ))}
      </View>
      <View style={styles.header}>
        <Text variant="caption" accessibilityRole="header" style={styles.heading}>
          {i18n.t('Mixes')}
        </Text>
        <EditMixesButton />
      </View>
      <View style={styles.grid}>
        {sortMixes(recipes).map((mix) => (
          <Tile
            key={mix.id}
            label={getMixName(mix)}
            detail={listStemLabels(mix).join('\n')}
            {...getChoiceProps({ type: 'mix', mixId: mix.id })}
          />
        ))}
        <Tile
          label={i18n.t('Default', {}, { comment: 'The default mix, which Settings names' })}
          detail={defaultMix ? getMixName(defaultMix) : i18n.t('None in Settings')}
          {...getChoiceProps({ type: 'default' })}
        />
        {/* Always present and of one height, so that no edit moves the stems under the finger. */}
        <Tile
          label={unsavedMix ? getMixLabel(unsavedMix, recipes) : i18n.t('Unsaved mix')}
          detail={unsavedMix ? listStemLabels(unsavedMix).join('\n') : i18n.t('Build one below')}
          minDetailLineCount={STEM_COUNT}
          isSelected={editor.sound.type === 'unsaved'}
          isDisabled={!unsavedMix}
          onSelect={editor.selectUnsavedMix}
        />
      </View>
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  iconTile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
  },
  heading: { fontWeight: '600' },
});

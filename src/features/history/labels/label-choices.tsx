import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getKnownLabels, getLoggedLabels } from '../../../application/history/labels';
import { useSelector } from '../../../application/react/hooks';
import {
  areLabelsEqual,
  findLabel,
  NO_LABEL,
  normalizeLabel,
  searchLabels,
} from '../../../domain/history/labels';
import { MAX_LABEL_LENGTH } from '../../../domain/session/session';
import { i18n } from '../../../i18n/i18n';
import { IconButton } from '../../../ui/inputs/icon-button';
import { PressGuardView } from '../../../ui/inputs/press-guard';
import { TextField } from '../../../ui/inputs/text-field';
import { Touchable } from '../../../ui/inputs/touchable';
import { LinkRow } from '../../../ui/layout/row';
import { Divider, Section } from '../../../ui/layout/section';
import { Icon } from '../../../ui/theme/icon';
import { Text } from '../../../ui/theme/text';
import { SIZES, SPACING } from '../../../ui/theme/tokens';

// The sheet does not virtualize its rows, and an import can bring thousands of labels.
const MAX_LISTED_COUNT = 30;
const MAX_UNSEARCHED_COUNT = 8;

export interface LabelChoiceProps {
  value: string | undefined;
  onChange: (label: string | undefined) => unknown;
}

function describeOverflow(matchCount: number): string | undefined {
  if (matchCount <= MAX_LISTED_COUNT) return undefined;
  return i18n.t(
    'Showing {listedCount, number} of {matchCount, plural, one {# label} other {# labels}}. Type to find the others.',
    { listedCount: MAX_LISTED_COUNT, matchCount },
  );
}

interface LabelChoicesProps extends LabelChoiceProps {
  onEdit: (label: string) => void;
}

/** The content of the sheet that picks and creates labels. */
export function LabelChoices({ value, onChange, onEdit }: LabelChoicesProps): ReactElement {
  const knownLabels = useSelector(getKnownLabels);
  const [query, setQuery] = useState('');
  // The label of an unsaved form is not stored anywhere.
  const labels =
    value === undefined || findLabel(knownLabels, value) ? knownLabels : [value, ...knownLabels];
  const typedLabel = normalizeLabel(query);
  const existingLabel = findLabel(labels, typedLabel);
  const matches = searchLabels(labels, query);

  return (
    <>
      <TextField
        label={labels.length === 0 ? i18n.t('New label') : i18n.t('Find or create a label')}
        hint={
          labels.length === 0
            ? i18n.t('A project or a subject. History adds up its time.')
            : undefined
        }
        value={query}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={setQuery}
        onSubmitEditing={() => typedLabel !== undefined && onChange(existingLabel ?? typedLabel)}
      />
      <Section footnote={describeOverflow(matches.length)}>
        {typedLabel === undefined && (
          <LabelOption
            text={i18n.t('No label')}
            isSelected={value === undefined}
            onSelect={() => onChange(undefined)}
          />
        )}
        {typedLabel !== undefined && existingLabel === undefined && (
          <LinkRow
            label={i18n.t('Create label')}
            value={typedLabel}
            icon="plus"
            tone="accent"
            hasChevron={false}
            onPress={() => onChange(typedLabel)}
          />
        )}
        <LabelOptions labels={matches} value={value} onChange={onChange} onEdit={onEdit} />
      </Section>
    </>
  );
}

/** The content of the sheet that sets the `label` of a `HistoryFilter`. */
export function LabelFilterChoices({ value, onChange }: LabelChoiceProps): ReactElement {
  const labels = useSelector(getLoggedLabels);
  const [query, setQuery] = useState('');
  const matches = searchLabels(labels, query);
  return (
    <>
      {labels.length > MAX_UNSEARCHED_COUNT && (
        <TextField
          label={i18n.t('Find a label')}
          value={query}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      )}
      <Section footnote={describeOverflow(matches.length)}>
        <LabelOption
          text={i18n.t('All labels')}
          isSelected={value === undefined}
          onSelect={() => onChange(undefined)}
        />
        <LabelOptions labels={matches} value={value} onChange={onChange} />
        <LabelOption
          text={i18n.t('No label')}
          isSelected={value === NO_LABEL}
          onSelect={() => onChange(NO_LABEL)}
        />
      </Section>
    </>
  );
}

interface LabelOptionsProps extends LabelChoiceProps {
  labels: readonly string[];
  onEdit?: (label: string) => void;
}

function LabelOptions({ labels, value, onChange, onEdit }: LabelOptionsProps): ReactElement[] {
  return labels
    .slice(0, MAX_LISTED_COUNT)
    .map((label) => (
      <LabelOption
        key={label}
        text={label}
        isSelected={areLabelsEqual(label, value)}
        onSelect={() => onChange(label)}
        onEdit={onEdit && (() => onEdit(label))}
      />
    ));
}

interface LabelOptionProps {
  text: string;
  isSelected: boolean;
  onSelect: () => unknown;
  onEdit?: () => void;
}

function LabelOption({ text, isSelected, onSelect, onEdit }: LabelOptionProps): ReactElement {
  return (
    <PressGuardView>
      <Divider />
      <View style={styles.row}>
        <Touchable
          label={text}
          accessibilityRole="radio"
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.option}
        >
          <View style={styles.check}>{isSelected && <Icon name="check" tone="accent" />}</View>
          <Text tone={isSelected ? 'accent' : 'text'} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {onEdit && (
          <IconButton
            icon="edit"
            label={i18n.t('Edit {name}', { name: text })}
            size="small"
            tone="secondaryText"
            onPress={onEdit}
          />
        )}
      </View>
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  check: { width: SPACING.xl },
  text: { flex: 1 },
});

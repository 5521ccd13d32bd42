import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getLoggedLabels,
  labelCurrentSession,
  selectLabel,
} from '../../../application/history/labels';
import { useApplication, useSelector, useValue } from '../../../application/react/hooks';
import { areLabelsEqual, NO_LABEL } from '../../../domain/history/labels';
import type { ActiveSession } from '../../../domain/session/active-session';
import type { Mode, Session } from '../../../domain/session/session';
import { i18n } from '../../../i18n/i18n';
import { IconButton } from '../../../ui/inputs/icon-button';
import { Touchable } from '../../../ui/inputs/touchable';
import { Banner } from '../../../ui/layout/banner';
import { LinkRow } from '../../../ui/layout/row';
import { Overlay } from '../../../ui/overlays/overlay';
import { Sheet, SheetPanel } from '../../../ui/overlays/sheet';
import { Icon } from '../../../ui/theme/icon';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../../ui/theme/tokens';
import { useAsyncAction } from '../../feedback/use-async-action';
import { EditLabelPanel } from './edit-label-panel';
import { LabelChoices, LabelFilterChoices, type LabelChoiceProps } from './label-choices';

const CHIP_HEIGHT = 36;

/** The props of a control that opens a label sheet. */
interface TriggerProps {
  text: string;
  isSet: boolean;
  onPress: () => void;
}

function Chip({
  text,
  isSet,
  onPress,
  hasText = true,
}: TriggerProps & { hasText?: boolean }): ReactElement {
  const theme = useTheme();
  const tone = isSet ? 'accent' : 'secondaryText';
  return (
    <Touchable
      label={i18n.t('Label', {}, { comment: 'A noun: the project or subject of a session' })}
      aria-valuetext={text}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSet ? theme.accentTint : theme.fill }]}>
        <Icon name="label" size={16} tone={tone} />
        {hasText && (
          <Text variant="secondary" tone={tone} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Without a label it is the icon alone, since most sessions need none. */
function CollapsibleChip(props: TriggerProps): ReactElement {
  return <Chip {...props} hasText={props.isSet} />;
}

function TriggerIcon({ isSet, onPress }: TriggerProps): ReactElement {
  return (
    <IconButton
      icon="label"
      label={i18n.t('Label')}
      tone={isSet ? 'accent' : 'secondaryText'}
      onPress={onPress}
    />
  );
}

function TriggerRow({ text, onPress }: TriggerProps): ReactElement {
  return <LinkRow label={i18n.t('Label')} value={text} onPress={onPress} />;
}

interface PickerProps extends LabelChoiceProps {
  Trigger: (props: TriggerProps) => ReactElement;
}

interface LabelPickerProps extends PickerProps {
  /** Runs after `value` has been renamed or removed everywhere. */
  onValueReplaced?: LabelChoiceProps['onChange'];
}

/** The sheet stays open, with the error, when `onChange` rejects. It reads no label until it opens. */
function LabelPicker({
  Trigger,
  value,
  onChange,
  onValueReplaced,
}: LabelPickerProps): ReactElement {
  const { runAction, errorMessage, clearError } = useAsyncAction('labels');
  const [isOpen, setIsOpen] = useState(false);
  const [editedLabel, setEditedLabel] = useState<string>();

  function openSheet(): void {
    clearError();
    setIsOpen(true);
  }

  function closePanel(): void {
    if (editedLabel === undefined) setIsOpen(false);
    else setEditedLabel(undefined);
  }

  async function saveLabel(label: string | undefined): Promise<void> {
    if (await runAction(async () => await onChange(label))) setIsOpen(false);
  }

  return (
    <>
      <Trigger text={value ?? i18n.t('No label')} isSet={value !== undefined} onPress={openSheet} />
      {/* The panels share one modal, since iOS can leave one of two on screen when both unmount. */}
      <Overlay isOpen={isOpen} onClose={closePanel}>
        {editedLabel === undefined ? (
          <SheetPanel
            title={i18n.t('Label')}
            onClose={closePanel}
            footer={errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
          >
            <LabelChoices value={value} onChange={saveLabel} onEdit={setEditedLabel} />
          </SheetPanel>
        ) : (
          <EditLabelPanel
            label={editedLabel}
            onReplaced={(label) => areLabelsEqual(editedLabel, value) && onValueReplaced?.(label)}
            onClose={closePanel}
          />
        )}
      </Overlay>
    </>
  );
}

/** Sets the label that the next sessions of `mode` start with. */
export function ModeLabelChip({ mode }: { mode: Mode }): ReactElement {
  const application = useApplication();
  return (
    <LabelPicker
      Trigger={CollapsibleChip}
      value={useValue('selectedLabels')[mode]}
      onChange={(label) => selectLabel(application, mode, label)}
    />
  );
}

/** For the session's header, whose title is the label. */
export function ActiveLabelButton({ session }: { session: ActiveSession }): ReactElement {
  const application = useApplication();
  const { id, preset } = session;
  return (
    <LabelPicker
      Trigger={TriggerIcon}
      value={session.label}
      onChange={(label) => labelCurrentSession(application, { id, mode: preset.mode }, label)}
    />
  );
}

/** A row of the summary. */
export function LoggedLabelRow({ session }: { session: Session }): ReactElement {
  const application = useApplication();
  return (
    <LabelPicker
      Trigger={TriggerRow}
      value={session.label}
      onChange={(label) => labelCurrentSession(application, session, label)}
    />
  );
}

/** A row of a form, whose unsaved `value` follows a rename or a removal. */
export function LabelFieldRow(props: LabelChoiceProps): ReactElement {
  return <LabelPicker Trigger={TriggerRow} {...props} onValueReplaced={props.onChange} />;
}

/** Renders nothing while there is no label to filter by and no filter to clear. */
function LabelFilterPicker({ Trigger, value, onChange }: PickerProps): ReactElement | null {
  const hasLabels = useSelector((core) => getLoggedLabels(core).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasLabels && value === undefined) return null;

  function selectFilter(label: string | undefined): void {
    setIsOpen(false);
    onChange(label);
  }

  return (
    <>
      <Trigger
        text={value === NO_LABEL ? i18n.t('No label') : (value ?? i18n.t('All labels'))}
        isSet={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={i18n.t('Label')} onClose={() => setIsOpen(false)}>
        <LabelFilterChoices value={value} onChange={selectFilter} />
      </Sheet>
    </>
  );
}

export function LabelFilterChip(props: LabelChoiceProps): ReactElement {
  return <LabelFilterPicker Trigger={Chip} {...props} />;
}

export function LabelFilterRow(props: LabelChoiceProps): ReactElement {
  return <LabelFilterPicker Trigger={TriggerRow} {...props} />;
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1, marginRight: SPACING.xs, fontWeight: '500' },
});

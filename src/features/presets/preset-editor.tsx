import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import {
  createPresetDraft,
  createSetupDraft,
  isPresetNameTaken,
  saveAndSelectPreset,
  savePreset,
  UNSAVED_MIX_ID,
} from '../../application/presets/presets';
import { canSavePreset } from '../../application/purchases/free-limits';
import { useApplication } from '../../application/react/hooks';
import { findBuiltInPreset } from '../../domain/presets/built-in-presets';
import { presetSchema, type Preset } from '../../domain/presets/preset';
import { arePresetsEqual, type PresetChanges } from '../../domain/presets/preset-changes';
import type { Mode } from '../../domain/session/session';
import { getFieldErrors } from '../../domain/validation/field-errors';
import { i18n } from '../../i18n/i18n';
import { getPresetName, getStoredPresetName } from '../../text/presets/preset-names';
import { formatDuration } from '../../text/time/format-duration';
import { describeFieldError } from '../../text/validation/field-errors';
import { Button } from '../../ui/inputs/button';
import { NumberField } from '../../ui/inputs/number-field';
import { TextField } from '../../ui/inputs/text-field';
import { InvalidFieldsContext, useInvalidFields } from '../../ui/layout/invalid-fields';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { DiscardGuard } from '../navigation/discard-guard';
import { useModeParam } from '../navigation/route-hooks';
import { NotFoundScreen, StackScreen } from '../navigation/stack-screen';
import { PurchaseSheet } from '../purchases/lifetime-offer';
import { DeletePresetButton } from './preset-buttons';
import { PresetFields } from './preset-fields';
import type { NumberRowProps } from './preset-number-row';
import { PresetSoundSection } from './preset-sound-section';

const NEW_PRESET_TITLES: Record<Mode, () => string> = {
  focus: () => i18n.t('New focus preset'),
  meditate: () => i18n.t('New meditate preset'),
  breathe: () => i18n.t('New breathe preset'),
};

function describeUnit({ unit, value }: NumberRowProps): string | undefined {
  if (unit === undefined) return undefined;
  if (unit === 'min') return i18n.t('Minutes');
  return value >= 60
    ? i18n.t('Seconds ({duration})', { duration: formatDuration(value) })
    : i18n.t('Seconds');
}

function TypedNumberRow(props: NumberRowProps): ReactElement {
  return <NumberField {...props} detail={props.detail ?? describeUnit(props)} />;
}

interface PresetEditorProps {
  title: string;
  initialPreset: Preset;
  isDeletable?: boolean;
  shouldSelect?: boolean;
}

function PresetEditor({
  title,
  initialPreset,
  isDeletable = false,
  shouldSelect = false,
}: PresetEditorProps): ReactElement {
  const application = useApplication();
  const [draft, setDraft] = useState(initialPreset);
  // The draft holds the stored name, which differs from the displayed one in a built-in preset.
  const [typedName, setTypedName] = useState<string>();
  const [rejectionCount, setRejectionCount] = useState(0);
  const [isSoundChosen, setIsSoundChosen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction, isBusy, errorMessage } = useAsyncAction('presets');
  const errors = getFieldErrors(presetSchema, draft);
  if (isPresetNameTaken(application, draft)) errors.name = 'duplicatePresetName';
  const { registerField, invalidLabel } = useInvalidFields(rejectionCount);
  const wasRejected = rejectionCount > 0;
  const originalPreset = findBuiltInPreset(draft.id);

  function changeDraft(changes: PresetChanges): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function changeName(name: string): void {
    setTypedName(name);
    changeDraft({ name: getStoredPresetName({ id: draft.id, name }) });
  }

  function resetDraft(preset: Preset): void {
    setTypedName(undefined);
    setDraft(preset);
  }

  function chooseSound(mixId: string | undefined): void {
    setIsSoundChosen(true);
    changeDraft({ mixId });
  }

  function saveDraft(): Promise<void> {
    return shouldSelect
      ? saveAndSelectPreset(application, draft)
      : savePreset(application, draft, isSoundChosen);
  }

  async function submitDraft(): Promise<void> {
    if (Object.keys(errors).length > 0) return setRejectionCount(rejectionCount + 1);
    // A link can open the editor at the free limit.
    if (!canSavePreset(application, draft)) return setIsSheetOpen(true);
    setIsFinished(await runAction(saveDraft));
  }

  return (
    <AccentProvider name={draft.mode}>
      <StackScreen
        title={title}
        headerAction={
          isDeletable && (
            <DeletePresetButton preset={initialPreset} onDeleted={() => setIsFinished(true)} />
          )
        }
        errorMessage={
          wasRejected && invalidLabel
            ? i18n.t('Check the field “{label}”.', { label: invalidLabel })
            : errorMessage
        }
        footer={
          <Button
            label={i18n.t('Save')}
            isBusy={isBusy}
            isDisabled={isFinished}
            onPress={submitDraft}
          />
        }
      >
        <InvalidFieldsContext value={registerField}>
          <TextField
            label={i18n.t('Name')}
            value={typedName ?? getPresetName(draft)}
            onChangeText={changeName}
            error={wasRejected || draft.name !== '' ? describeFieldError(errors.name) : undefined}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <PresetFields
            preset={draft}
            errors={errors}
            onChange={changeDraft}
            isCompact={false}
            NumberRow={TypedNumberRow}
          />
        </InvalidFieldsContext>
        <PresetSoundSection
          mixId={draft.mixId}
          hasUnsavedMix={initialPreset.mixId === UNSAVED_MIX_ID}
          onChange={chooseSound}
        />
        {originalPreset && !arePresetsEqual(draft, originalPreset) && (
          <Button
            variant="plain"
            icon="undo"
            label={i18n.t('Reset to original')}
            onPress={() => resetDraft(originalPreset)}
          />
        )}
      </StackScreen>
      <PurchaseSheet limit="presets" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      <DiscardGuard hasChanges={!arePresetsEqual(draft, initialPreset)} isFinished={isFinished} />
    </AccentProvider>
  );
}

export function NewPresetScreen(): ReactElement {
  const application = useApplication();
  const mode = useModeParam();
  const isFromSetup = useLocalSearchParams().source === 'setup';
  const createDraft = isFromSetup ? createSetupDraft : createPresetDraft;
  const preset = useMemo(() => createDraft(application, mode), [createDraft, application, mode]);
  return (
    <PresetEditor
      key={preset.id}
      title={NEW_PRESET_TITLES[mode]()}
      initialPreset={preset}
      shouldSelect={isFromSetup}
    />
  );
}

export function EditPresetScreen(): ReactElement {
  const { storage } = useApplication();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Not a subscription, because the editor stays on screen while it closes after a deletion.
  const preset = useMemo(() => storage.getRecord('presets', id), [storage, id]);
  if (!preset) return <NotFoundScreen />;
  return (
    <PresetEditor
      key={id}
      title={i18n.t('Edit preset')}
      initialPreset={preset}
      isDeletable={!preset.builtIn}
    />
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { movePreset } from '../../application/presets/presets';
import { useApplication, useRecords } from '../../application/react/hooks';
import { listPresets } from '../../domain/presets/preset-order';
import { i18n } from '../../i18n/i18n';
import { describePreset } from '../../text/presets/describe-preset';
import { getPresetName } from '../../text/presets/preset-names';
import { getModeOptions } from '../../text/session/session-labels';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { LinkRow, Row } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { useModeParam } from '../navigation/route-hooks';
import { StackScreen } from '../navigation/stack-screen';
import { NewPresetButton } from './preset-buttons';

export function PresetsScreen(): ReactElement {
  const application = useApplication();
  const mode = useModeParam();
  const presets = listPresets(useRecords('presets'), mode);
  const [isReordering, setIsReordering] = useState(false);
  const { runAction, errorMessage } = useAsyncAction('presets');

  return (
    <AccentProvider name={mode}>
      <StackScreen
        title={i18n.t('Presets')}
        headerAction={
          <Button
            variant="plain"
            label={
              isReordering
                ? i18n.t('Done')
                : i18n.t('Reorder', {}, { comment: 'A verb: change the order of the presets' })
            }
            onPress={() => setIsReordering(!isReordering)}
          />
        }
        errorMessage={errorMessage}
        footer={<NewPresetButton mode={mode} label={i18n.t('New preset')} icon="plus" />}
      >
        <SegmentedControl
          label={i18n.t('Mode')}
          options={getModeOptions()}
          value={mode}
          onChange={(nextMode) => router.setParams({ mode: nextMode })}
        />
        <Section>
          {presets.map((preset, index) =>
            isReordering ? (
              <Row key={preset.id} label={getPresetName(preset)} detail={describePreset(preset)}>
                <IconButton
                  icon="chevronUp"
                  label={i18n.t('Move {name} up', { name: getPresetName(preset) })}
                  variant="tinted"
                  size="small"
                  isDisabled={index === 0}
                  onPress={() => runAction(() => movePreset(application, preset.id, -1))}
                />
                <IconButton
                  icon="chevronDown"
                  label={i18n.t('Move {name} down', { name: getPresetName(preset) })}
                  variant="tinted"
                  size="small"
                  isDisabled={index === presets.length - 1}
                  onPress={() => runAction(() => movePreset(application, preset.id, 1))}
                />
              </Row>
            ) : (
              <LinkRow
                key={preset.id}
                label={getPresetName(preset)}
                detail={describePreset(preset)}
                onPress={() => router.navigate(`/presets/${preset.id}`)}
              />
            ),
          )}
        </Section>
      </StackScreen>
    </AccentProvider>
  );
}

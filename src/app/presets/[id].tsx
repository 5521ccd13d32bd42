export { EditPresetScreen as default } from '../../features/presets/preset-editor';

export { NewPresetScreen as default } from '../../features/presets/preset-editor';

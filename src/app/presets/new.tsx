export { NewPresetScreen as default } from '../../features/presets/new-preset-screen';

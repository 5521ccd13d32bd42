export { EditPresetScreen as default } from '../../features/presets/edit-preset-screen';

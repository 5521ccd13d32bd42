export { PresetsScreen as default } from '../../features/presets/presets-screen';

export { MixerScreen as default } from '../features/sound/mixer-screen';

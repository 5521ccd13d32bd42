export { MixerScreen as default } from '../features/mixer/mixer-screen';

export { LastModeRedirect as default } from '../features/shell/root-layout';

export { RootCrashScreen as ErrorBoundary } from '../features/shell/error-boundaries';
export { RootLayout as default } from '../features/shell/root-layout';

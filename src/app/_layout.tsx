export { RootCrashScreen as ErrorBoundary } from '../features/shell/route-layout';
export { RootLayout as default } from '../features/shell/root-layout';

export { RootErrorBoundary as ErrorBoundary } from '../features/failures/root-error-boundary';
export { RootLayout as default } from '../root/root-layout';

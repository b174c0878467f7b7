export { ErrorBoundary, RootLayout as default } from '@/features/app/root-layout';

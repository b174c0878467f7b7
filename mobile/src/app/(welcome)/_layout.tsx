export { WelcomeLayout as default } from '@/features/welcome/welcome-layout';

export const unstable_settings = { anchor: 'welcome' };

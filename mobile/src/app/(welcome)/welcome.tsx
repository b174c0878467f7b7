export { WelcomeRoute as default } from '@/features/welcome/welcome-route';

export { PrivacyRoute as default } from '@/features/settings/privacy-route';

export { PlayerProfileRoute as default } from '@/features/reports/player-profile-route';

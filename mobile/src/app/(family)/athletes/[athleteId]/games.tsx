export { GamesRoute as default } from '@/features/games/games-route';

export { ReviewRoute as default } from '@/features/games/review-route';

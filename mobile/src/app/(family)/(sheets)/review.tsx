export { ReviewScreen as default } from '@/features/games/review-screen';

export { RatingScreen as default } from '@/features/skills/rating-screen';

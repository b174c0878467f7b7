export { RatingRoute as default } from '@/features/skills/rating-route';

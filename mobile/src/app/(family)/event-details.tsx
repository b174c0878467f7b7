export { EventDetailsScreen as default } from '@/features/week/event-details-screen';

export { TimeOffScreen as default } from '@/features/time-off/time-off-screen';

export { ClipRoute as default } from '@/features/videos/clip-route';

export { VideosRoute as default } from '@/features/videos/videos-route';

export { VideoFormScreen as default } from '@/features/videos/video-form-screen';

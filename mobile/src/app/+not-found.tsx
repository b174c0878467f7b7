export { NotFoundScreen as default } from '@/components/page/not-found-screen';

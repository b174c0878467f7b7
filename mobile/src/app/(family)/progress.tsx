export { ProgressScreen as default } from '@/features/skills/progress-screen';

export { ProgressRoute as default } from '@/features/skills/progress-route';

export { AssessRoute as default } from '@/features/assessment/assess-route';

export { PlanRoute as default } from '@/features/plan/plan-route';

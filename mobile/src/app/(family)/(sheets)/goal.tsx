export { GoalRoute as default } from '@/features/plan/goal-route';

export { GoalScreen as default } from '@/features/plan/goal-screen';

export { EvaluationScreen as default } from '@/features/evaluations/evaluation-screen';

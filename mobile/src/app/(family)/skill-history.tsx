export { SkillHistoryRoute as default } from '@/features/skills/skill-history-route';

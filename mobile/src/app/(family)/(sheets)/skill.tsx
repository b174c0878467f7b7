export { SkillRoute as default } from '@/features/skills/skill-route';

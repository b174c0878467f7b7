export { SkillsRoute as default } from '@/features/skills/skills-route';

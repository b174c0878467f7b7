export { SkillFormScreen as default } from '@/features/skills/skill-form';

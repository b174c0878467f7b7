export { SkillsScreen as default } from '@/features/skills/skills-screen';

export { SkillDetailScreen as default } from '@/features/skills/skill-detail-screen';

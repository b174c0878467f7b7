import type { SkillToRate } from '@cleatbook/domain/training/history';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { describePractice } from './wording';

export function RateAgainRow({ athleteId, item }: { athleteId: string; item: SkillToRate }): ReactNode {
  const title = `${item.isRated ? 'Rate again' : 'Rate'}: ${item.skill.name}`;
  return (
    <Row
      title={title}
      detail={describePractice(item)}
      label={details(title, describePractice(item))}
      tone="orange"
      accessory="chevron"
      onPress={() => open('/rating', { athleteId, skillId: item.skill.id })}
    />
  );
}

import { zoneCity } from '@cleatbook/domain/family/time-zones';
import { compareText } from '@cleatbook/domain/lists';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { details } from '@/components/format';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';

type Family = ActiveRecord<'family'>;
type Member = ActiveRecord<'member'>;

const UNITS = [
  { value: 'km', title: 'km' },
  { value: 'mi', title: 'mi' },
] as const;

interface Props {
  family: Family;
  members: readonly Member[];
  selfId: string;
  onEdit(): void;
  onUnit(unit: Family['unit']): void;
  onRename(): void;
  /** Absent for an athlete. */
  onManage?(member: Member): void;
}

function parentsFirst(a: Member, b: Member): number {
  return compareText(b.role ?? '', a.role ?? '') || a.displayName.localeCompare(b.displayName);
}

export function FamilySections({ family, members, selfId, onEdit, onUnit, onRename, onManage }: Props): ReactNode {
  return (
    <>
      <RowGroup>
        <Row title="Family Name" detail={family.name} onPress={onEdit} />
        <Row title="Time Zone" detail={zoneCity(family.timeZone)} onPress={onEdit} />
        <Row title="Units" end={<Choices label="Units" options={UNITS} value={family.unit} onChange={onUnit} />} />
      </RowGroup>
      <Section isMinor title="Members">
        <RowGroup>
          {[...members].sort(parentsFirst).map((member) => (
            <Row
              key={member.id}
              title={member.displayName}
              detail={details(capitalized(member.role ?? ''), member.id === selfId && 'This phone')}
              onPress={member.id === selfId ? onRename : onManage && (() => onManage(member))}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

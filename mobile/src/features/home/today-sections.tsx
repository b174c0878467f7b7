import type { Day } from '@cleatbook/domain/days';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import type { Agenda, AgendaItem } from '@cleatbook/domain/today/agenda';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { clock, monthDay, nearDate } from '@/components/format';
import { Section } from '@/components/page/section';
import { type AgendaActions, AgendaRow } from './agenda-row';

export function TodaySections({ agenda, today, ...on }: AgendaActions & { agenda: Agenda; today: Day }): ReactNode {
  const whenOf = ({ event }: AgendaItem): string => {
    if (event.day !== agenda.day) return monthDay(event.day);
    return event.allDay ? 'All day' : clock(timeOfDay(event.start));
  };
  const section = (title: string, items: readonly AgendaItem[]): ReactNode =>
    items.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {items.map((item) => (
            <AgendaRow key={item.event.id} item={item} when={whenOf(item)} {...on} />
          ))}
        </RowGroup>
      </Section>
    );
  return (
    <>
      {section(nearDate(agenda.day, today), agenda.items)}
      {section('To Review', agenda.toReview)}
    </>
  );
}

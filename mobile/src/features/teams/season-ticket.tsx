import type { TeamSeason } from '@cleatbook/domain/teams/seasons';
import type { ReactNode } from 'react';
import { TicketOverlay } from '@/components/ticket/ticket-overlay';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { getSeasonTicketContent } from './season-ticket-model';

export function SeasonTicket({ season, onClose }: { season: TeamSeason; onClose(): void }): ReactNode {
  const content = getSeasonTicketContent(useRecordSet(), season);
  return <TicketOverlay content={content} onShare={useServices().sharing.shareView} onClose={onClose} />;
}

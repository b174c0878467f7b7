import type { Profile } from '@cleatbook/domain/profile/profile';
import { formatLink } from '@cleatbook/domain/profile/profile-metrics';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Paper, PaperHeader, PaperLine, type PaperLineProps } from '@/components/ticket/paper';
import { PaperSection } from '@/features/reports/report-paper';

function toLines(texts: readonly string[]): PaperLineProps[] {
  return texts.filter(Boolean).map((label) => ({ label }));
}

/** Shows every fact of the printed page, in its order. */
export function ProfilePaper({ profile }: { profile: Profile }): ReactNode {
  const { name, jerseyNumber, summary, club, videos, games } = profile;
  const sections: { title?: string; lines: PaperLineProps[] }[] = [
    { lines: toLines([summary, club]) },
    { lines: profile.figures },
    { lines: toLines([profile.statement]) },
    { title: 'Video', lines: toLines(videos.map(({ title, url }) => `${title}\n${formatLink(url)}`)) },
    { title: 'Player', lines: profile.facts },
    { title: profile.teamsTitle, lines: toLines(profile.teams.map(({ label, value }) => `${label}: ${value}`)) },
    {
      title: profile.gamesTitle,
      lines: toLines(games.map((game) => `${game.time}\n${details(game.title, game.location)}`)),
    },
    { title: 'Contact', lines: toLines(profile.contact) },
    { title: 'Reference', lines: toLines(profile.reference) },
  ];
  return (
    <Paper>
      <PaperHeader title={name} detail={jerseyNumber && `#${jerseyNumber}`} />
      {sections.map(
        ({ title, lines }, sectionIndex) =>
          lines.length > 0 && (
            <PaperSection key={sectionIndex} title={title}>
              {lines.map((line, index) => (
                <PaperLine key={index} {...line} />
              ))}
            </PaperSection>
          ),
      )}
    </Paper>
  );
}

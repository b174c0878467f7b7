import { type HomeCommands, type HomeContext, type HomeDraft, type HomeRow, URGENCY } from '../home-row';

async function discardDraft({ confirm }: HomeCommands, draft: HomeDraft): Promise<void> {
  const message = `What you typed in “${draft.title}” and did not save will go.`;
  if (await confirm({ title: 'Discard this draft?', message, action: 'Discard draft' })) draft.discard();
}

export function getDraftRows({ drafts, athletes }: HomeContext): HomeRow[] {
  return drafts.map((draft) => ({
    id: `draft:${draft.key}`,
    // A draft stays reachable even if Home does not show its athlete.
    athleteId: athletes.find(({ id }) => id === draft.athleteId)?.id,
    urgency: URGENCY.unfinished,
    title: 'Draft',
    details: [{ facts: [draft.title] }],
    action: { title: 'Finish', run: () => draft.open() },
    sideAction: { title: 'Discard', run: (commands) => discardDraft(commands, draft) },
  }));
}

import { isKeeper } from '../athletes/position';

export interface PitchPosition {
  /** "LB" */
  code: string;
  /** From 0 at the player's own goal line to 1 at the other. */
  depth: number;
  /** From 0 at the player's left touchline to 1 at the right. */
  lateral: number;
}

type Side = 'left' | 'center' | 'right';

interface Role {
  pattern: RegExp;
  depth: number;
  codes: Partial<Record<Side, string>>;
  /** For a text that names no side. Without it, the role is central or, with no central code, on both flanks. */
  generalCode?: string;
}

const LATERALS: Record<Side, number> = { left: 0.15, center: 0.5, right: 0.85 };
const SIDE_PATTERNS: Record<Side, RegExp> = { left: /\bleft/i, center: /\bcent(er|re|ral)/i, right: /\bright/i };
const SIDES = ['left', 'center', 'right'] as const;
const KEEPER: PitchPosition = { code: 'GK', depth: 0.07, lateral: LATERALS.center };

/** The first match wins, so "wing back" is no winger and "defensive midfield" no defender. */
const ROLES: Role[] = [
  { pattern: /wing.?back/i, depth: 0.36, codes: { left: 'LWB', right: 'RWB' } },
  { pattern: /(full|outside).?back/i, depth: 0.22, codes: { left: 'LB', right: 'RB' } },
  { pattern: /(defensive|holding).*mid|\bdm\b/i, depth: 0.36, codes: { center: 'CDM' } },
  { pattern: /attacking.*mid|\bam\b/i, depth: 0.64, codes: { center: 'CAM' } },
  { pattern: /(wide|outside).*mid/i, depth: 0.5, codes: { left: 'LM', right: 'RM' } },
  { pattern: /mid/i, depth: 0.5, codes: { left: 'LM', center: 'CM', right: 'RM' }, generalCode: 'MID' },
  { pattern: /back|defen|sweeper/i, depth: 0.22, codes: { left: 'LB', center: 'CB', right: 'RB' }, generalCode: 'DEF' },
  { pattern: /wing/i, depth: 0.76, codes: { left: 'LW', right: 'RW' } },
  { pattern: /striker/i, depth: 0.8, codes: { center: 'ST' } },
  { pattern: /forward|attack/i, depth: 0.8, codes: { left: 'LF', center: 'CF', right: 'RF' }, generalCode: 'FWD' },
];

function listRolePositions({ codes, depth }: Role, sides: readonly Side[]): PitchPosition[] {
  return sides.flatMap((side) => {
    const code = codes[side];
    return code ? { code, depth, lateral: LATERALS[side] } : [];
  });
}

function parsePosition(text: string): PitchPosition[] {
  if (isKeeper({ position: text })) return [KEEPER];
  const words = text.toUpperCase().split(/\W+/);
  const abbreviated = ROLES.flatMap((role) => listRolePositions(role, SIDES)).filter(({ code }) =>
    words.includes(code),
  );
  const role = ROLES.find(({ pattern }) => pattern.test(text));
  if (abbreviated.length > 0 || !role) return abbreviated;
  const namedSides = SIDES.filter((side) => role.codes[side] && SIDE_PATTERNS[side].test(text));
  if (namedSides.length > 0) return listRolePositions(role, namedSides);
  if (role.generalCode) return [{ code: role.generalCode, depth: role.depth, lateral: LATERALS.center }];
  return listRolePositions(role, role.codes.center ? ['center'] : SIDES);
}

/** Reads free text such as "center midfield and left back". It skips what it does not recognize. */
export function parsePositions(text: string): PitchPosition[] {
  // "Left or right back" is one position with two sides.
  const joinedText = text.replace(
    /\b(left|right|cent(?:er|re))\s*(?:[,/&]|\bor\b|\band\b)\s*(?=left|right|cent)/gi,
    '$1 ',
  );
  const positions = joinedText.split(/[,;/&+]|\b(?:and|or)\b/i).flatMap((part) => parsePosition(part.trim()));
  return [...new Map(positions.map((position) => [`${position.depth} ${position.lateral}`, position])).values()];
}

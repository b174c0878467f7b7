import type { Fields } from '../records/registry';

const KEEPER_PATTERN =
  /keeper|goalie|goal ?tender|\bgk\b|^(in )?goal$|porter[oa]|arquer[oa]|goleir[oa]|gardien|torwart/i;

/** The position is free text, so "GK" and "Defender and goalie" count as well as "Goalkeeper". */
export function isKeeper({ position }: Pick<Fields<'athlete'>, 'position'>): boolean {
  return KEEPER_PATTERN.test(position ?? '');
}

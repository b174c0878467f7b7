import { SKILL_CATEGORIES, type SkillCategory } from './records';

type Entry = [id: string, name: string, hint: string];

/** Ids are stored in every family's ratings and goals, so they never change. */
const SKILLS: Record<SkillCategory, Entry[]> = {
  'Ball Control': [
    ['first-touch', 'First touch', 'Takes the first touch into space, ready for the next move.'],
    ['receiving-on-the-turn', 'Receiving on the turn', 'Opens the body and takes the ball on the far foot.'],
    ['aerial-control', 'Aerial control', 'Brings a high ball down with foot, thigh or chest.'],
    ['shielding', 'Shielding', 'Stays side-on, with the body between ball and opponent.'],
    ['juggling', 'Juggling', 'Keeps the ball up with soft, even touches from both feet.'],
    ['ball-mastery', 'Ball mastery', 'Moves the ball with sole, laces, inside and outside.'],
  ],
  Passing: [
    ['short-passing', 'Short passing', 'Finds a teammate’s feet along the ground, at the right pace.'],
    ['long-passing', 'Long passing', 'Drives or lifts the ball to a teammate far away.'],
    ['one-touch-passing', 'One-touch passing', 'Sets the body early and moves the ball on first time.'],
    ['through-balls', 'Through balls', 'Plays between defenders into a runner’s path.'],
    ['crossing', 'Crossing', 'Looks up from out wide and picks out a teammate in the box.'],
    ['weak-foot-passing', 'Weak foot passing', 'Passes with the other foot without shifting the ball first.'],
  ],
  Shooting: [
    ['finishing', 'Finishing', 'Stays calm near goal and picks a spot away from the keeper.'],
    ['shot-power', 'Shot power', 'Locks the ankle and strikes through the ball with the laces.'],
    ['first-time-shots', 'First-time shots', 'Meets a moving ball cleanly without an extra touch.'],
    ['volleys', 'Volleys', 'Watches a dropping ball onto the foot and keeps the shot low.'],
    ['set-pieces', 'Set pieces', 'Has a steady routine for penalties and free kicks.'],
    ['weak-foot-finishing', 'Weak foot finishing', 'Shoots on target with the other foot when it is the better one.'],
  ],
  Dribbling: [
    ['close-control', 'Close control', 'Keeps the ball within a step while moving through traffic.'],
    ['change-of-direction', 'Change of direction', 'Cuts sharply either way and speeds up out of the cut.'],
    ['1v1-moves', '1v1 moves', 'Sells a fake and goes past the defender.'],
    ['speed-dribbling', 'Speed dribbling', 'Pushes the ball ahead into open space without losing it.'],
    ['turns', 'Turns', 'Turns away from pressure in one or two touches.'],
    ['weak-foot-dribbling', 'Weak foot dribbling', 'Carries the ball on the foot farther from the defender.'],
  ],
  Defending: [
    ['1v1-defending', '1v1 defending', 'Stays low and patient, and steers the attacker away from goal.'],
    ['tackling', 'Tackling', 'Waits for a loose touch and wins the ball cleanly.'],
    ['marking', 'Marking', 'Stays goal-side and can see both ball and opponent.'],
    ['intercepting', 'Intercepting', 'Reads the pass and steps in front of it.'],
    ['pressing', 'Pressing', 'Closes down fast, then slows to cut off the easy pass.'],
    ['recovery-runs', 'Recovery runs', 'Sprints back to cover as soon as the ball is lost.'],
  ],
  Heading: [
    ['heading-technique', 'Heading technique', 'Uses the forehead, with eyes open and a firm neck.'],
    ['judging-flight', 'Judging the flight', 'Moves early to where a high ball will come down.'],
    ['jump-timing', 'Jump timing', 'Meets the ball at the top of the jump and lands balanced.'],
    ['defensive-headers', 'Defensive headers', 'Clears the ball high, far and wide.'],
    ['attacking-headers', 'Attacking headers', 'Heads the ball down and toward the goal.'],
    ['safe-challenges', 'Safe aerial challenges', 'Checks who is near, and knows when to leave the ball.'],
  ],
  Fitness: [
    ['acceleration', 'Acceleration', 'Gets away in the first few steps.'],
    ['sprint-speed', 'Sprint speed', 'Runs tall and relaxed at full pace.'],
    ['stamina', 'Stamina', 'Still makes runs late in the game.'],
    ['agility', 'Agility', 'Stops, turns and starts again with quick feet.'],
    ['balance', 'Balance', 'Stays steady on one leg, and lands with soft knees.'],
    ['strength', 'Strength', 'Holds ground fairly, shoulder to shoulder.'],
  ],
  Teamwork: [
    ['communication', 'Communication', 'Calls early, with short words that help a teammate.'],
    ['scanning', 'Scanning', 'Looks over both shoulders before the ball arrives.'],
    ['decision-making', 'Decision-making', 'Chooses well, and in time, between pass, dribble and shot.'],
    ['off-the-ball', 'Moving off the ball', 'Finds space to give the player on the ball an option.'],
    ['coachability', 'Coachability', 'Listens, asks, and tries the advice on the next play.'],
    ['sportsmanship', 'Sportsmanship', 'Lifts teammates after mistakes and respects the referee.'],
  ],
};

const KEEPER_SKILLS: Partial<Record<SkillCategory, Entry[]>> = {
  'Ball Control': [['keeper-handling', 'Handling', 'Gets both hands and the body behind the ball, and holds it.']],
  Passing: [
    ['keeper-throwing', 'Throwing and rolling', 'Finds a free teammate with a ball that is easy to take.'],
    ['keeper-kicking', 'Goal kicks', 'Picks a target, short or long, and reaches it.'],
  ],
  Defending: [
    ['keeper-shot-stopping', 'Shot stopping', 'Is set before the shot, and pushes it wide if it cannot be held.'],
    ['keeper-diving', 'Diving', 'Steps toward the ball, leads with the hands and lands on one side.'],
    ['keeper-positioning', 'Angles', 'Stays in line with the ball and the middle of the goal.'],
    ['keeper-1v1', '1v1 saves', 'Closes the gap, stays big and waits for a loose touch.'],
    ['keeper-high-balls', 'High balls', 'Calls early and catches the ball at its highest point.'],
  ],
  Fitness: [['keeper-footwork', 'Keeper footwork', 'Crosses the goal in short side steps, and gets up fast.']],
  Teamwork: [['keeper-organizing', 'Organizing the defense', 'Tells defenders early who to mark and when to clear.']],
};

/** The skills that every family is seeded with. */
export const CATALOGUE = SKILL_CATEGORIES.flatMap((category) =>
  [...SKILLS[category], ...(KEEPER_SKILLS[category] ?? [])].map(([id, name, hint], sortOrder) => ({
    id,
    category,
    name,
    hint,
    sortOrder,
  })),
);

export const KEEPER_SKILL_IDS: ReadonlySet<string> = new Set(
  Object.values(KEEPER_SKILLS).flatMap((entries) => entries.map(([id]) => id)),
);

const HINTS = new Map(CATALOGUE.map(({ id, hint }) => [id, hint]));

/** Returns what to look for when rating the skill. A custom skill has no hint. */
export function getSkillHint(skillId: string): string | undefined {
  return HINTS.get(skillId);
}

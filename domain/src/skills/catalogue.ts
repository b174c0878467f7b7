import { SKILL_CATEGORIES, type SkillCategory } from './records';

/** What one to five stars mean. They describe pressure, not talent, so they hold at any age. */
export const STAR_MEANINGS = [
  'Learning it',
  'Does it unopposed',
  'Does it under light pressure',
  'Does it in games',
  'Does it consistently in games',
] as const;

/** Ids are stored in every family's ratings and goals, so they never change. */
const SKILLS: Record<SkillCategory, [id: string, name: string, lookFor: string][]> = {
  'Ball Control': [
    ['first-touch', 'First Touch', 'Takes the first touch into space, ready for the next move.'],
    ['receiving-on-the-turn', 'Receiving on the Turn', 'Opens the body and takes the ball on the far foot.'],
    ['aerial-control', 'Aerial Control', 'Brings a high ball down with foot, thigh or chest.'],
    ['shielding', 'Shielding', 'Stays side-on, with the body between ball and opponent.'],
    ['juggling', 'Juggling', 'Keeps the ball up with soft, even touches from both feet.'],
    ['ball-mastery', 'Ball Mastery', 'Moves the ball with sole, laces, inside and outside.'],
  ],
  Passing: [
    ['short-passing', 'Short Passing', 'Finds a teammate’s feet along the ground, at the right pace.'],
    ['long-passing', 'Long Passing', 'Drives or lifts the ball to a teammate far away.'],
    ['one-touch-passing', 'One-Touch Passing', 'Sets the body early and moves the ball on first time.'],
    ['through-balls', 'Through Balls', 'Plays between defenders into a runner’s path.'],
    ['crossing', 'Crossing', 'Looks up from out wide and picks out a teammate in the box.'],
    ['weak-foot-passing', 'Weak Foot Passing', 'Passes with the other foot without shifting the ball first.'],
  ],
  Shooting: [
    ['finishing', 'Finishing', 'Stays calm near goal and picks a spot away from the keeper.'],
    ['shot-power', 'Shot Power', 'Locks the ankle and strikes through the ball with the laces.'],
    ['first-time-shots', 'First-Time Shots', 'Meets a moving ball cleanly without an extra touch.'],
    ['volleys', 'Volleys', 'Watches a dropping ball onto the foot and keeps the shot low.'],
    ['set-pieces', 'Set Pieces', 'Has a steady routine for penalties and free kicks.'],
    ['weak-foot-finishing', 'Weak Foot Finishing', 'Shoots on target with the other foot when it is the better one.'],
  ],
  Dribbling: [
    ['close-control', 'Close Control', 'Keeps the ball within a step while moving through traffic.'],
    ['change-of-direction', 'Change of Direction', 'Cuts sharply either way and speeds up out of the cut.'],
    ['1v1-moves', '1v1 Moves', 'Sells a fake and goes past the defender.'],
    ['speed-dribbling', 'Speed Dribbling', 'Pushes the ball ahead into open space without losing it.'],
    ['turns', 'Turns', 'Turns away from pressure in one or two touches.'],
    ['weak-foot-dribbling', 'Weak Foot Dribbling', 'Carries the ball on the foot farther from the defender.'],
  ],
  Defending: [
    ['1v1-defending', '1v1 Defending', 'Stays low and patient, and steers the attacker away from goal.'],
    ['tackling', 'Tackling', 'Waits for a loose touch and wins the ball cleanly.'],
    ['marking', 'Marking', 'Stays goal-side and can see both ball and opponent.'],
    ['intercepting', 'Intercepting', 'Reads the pass and steps in front of it.'],
    ['pressing', 'Pressing', 'Closes down fast, then slows to cut off the easy pass.'],
    ['recovery-runs', 'Recovery Runs', 'Sprints back to cover as soon as the ball is lost.'],
  ],
  Heading: [
    ['heading-technique', 'Heading Technique', 'Uses the forehead, with eyes open and a firm neck.'],
    ['judging-flight', 'Judging the Flight', 'Moves early to where a high ball will come down.'],
    ['jump-timing', 'Jump Timing', 'Meets the ball at the top of the jump and lands balanced.'],
    ['defensive-headers', 'Defensive Headers', 'Clears the ball high, far and wide.'],
    ['attacking-headers', 'Attacking Headers', 'Heads the ball down and toward the goal.'],
    ['safe-challenges', 'Safe Aerial Challenges', 'Checks who is near, and knows when to leave the ball.'],
  ],
  Fitness: [
    ['acceleration', 'Acceleration', 'Gets away in the first few steps.'],
    ['sprint-speed', 'Sprint Speed', 'Runs tall and relaxed at full pace.'],
    ['stamina', 'Stamina', 'Still makes runs late in the game.'],
    ['agility', 'Agility', 'Stops, turns and starts again with quick feet.'],
    ['balance', 'Balance', 'Stays steady on one leg, and lands with soft knees.'],
    ['strength', 'Strength', 'Holds ground fairly, shoulder to shoulder.'],
  ],
  Teamwork: [
    ['communication', 'Communication', 'Calls early, with short words that help a teammate.'],
    ['scanning', 'Scanning', 'Looks over both shoulders before the ball arrives.'],
    ['decision-making', 'Decision-Making', 'Chooses well, and in time, between pass, dribble and shot.'],
    ['off-the-ball', 'Moving Off the Ball', 'Finds space to give the player on the ball an option.'],
    ['coachability', 'Coachability', 'Listens, asks, and tries the advice on the next play.'],
    ['sportsmanship', 'Sportsmanship', 'Lifts teammates after mistakes and respects the referee.'],
  ],
};

export const CATALOGUE = SKILL_CATEGORIES.flatMap((category) =>
  SKILLS[category].map(([id, name, lookFor], sortOrder) => ({ id, category, name, lookFor, sortOrder })),
);

const hints = new Map(CATALOGUE.map(({ id, lookFor }) => [id, lookFor]));

/** A family's own skills have no such line. */
export function whatToLookFor(skillId: string): string | undefined {
  return hints.get(skillId);
}

/** The dial is laid out in these units and scaled to the screen. Its centre is at (`DIAL_CENTER`, `DIAL_CENTER`). */
export const DIAL_WIDTH = 320;
export const DIAL_HEIGHT = 214;
const DIAL_CENTER = DIAL_WIDTH / 2;
const TRACK_RADIUS = 146;
export const DEGREES_PER_CENT = 2;

const RADIANS_PER_CENT = (DEGREES_PER_CENT * Math.PI) / 180;

export const TRACK_LENGTH_PER_CENT = TRACK_RADIUS * RADIANS_PER_CENT;

function formatPoint(cents: number, radius: number): string {
  const angle = cents * RADIANS_PER_CENT;
  return `${DIAL_CENTER + radius * Math.sin(angle)} ${DIAL_CENTER - radius * Math.cos(angle)}`;
}

/** SVG path data for a part of the track. */
export function createArcPath(startCents: number, endCents: number): string {
  const largeArcFlag = Number(Math.abs(endCents - startCents) * DEGREES_PER_CENT > 180);
  const sweepFlag = Number(endCents > startCents);
  const arc = `A ${TRACK_RADIUS} ${TRACK_RADIUS} 0 ${largeArcFlag} ${sweepFlag}`;
  return `M ${formatPoint(startCents, TRACK_RADIUS)} ${arc} ${formatPoint(endCents, TRACK_RADIUS)}`;
}

/** SVG path data for a radial line at each of `centsList`. */
export function createTicksPath(centsList: number[], innerRadius: number, outerRadius: number): string {
  return centsList
    .map((cents) => `M ${formatPoint(cents, innerRadius)} L ${formatPoint(cents, outerRadius)}`)
    .join(' ');
}

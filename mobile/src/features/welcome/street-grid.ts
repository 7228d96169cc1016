const CELL_SIZE = 26;
const MAX_JITTER = 20;
const STREET_DENSITY = 0.62;

/** A repeatable pseudo-random number in [0, 1), so that the picture never changes. */
function getNoise(column: number, row: number, channel: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + channel * 74.7) * 43758.5453) % 1;
}

function getJunction(column: number, row: number): string {
  const x =
    column * CELL_SIZE + (getNoise(column, row, 0) - 0.5) * MAX_JITTER + 14 * Math.sin(row / 2.4);
  const y =
    row * CELL_SIZE + (getNoise(column, row, 1) - 0.5) * MAX_JITTER + 16 * Math.sin(column / 2.1);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** An SVG path of side streets: a warped grid with some of its edges left out. */
export function createStreetGrid(width: number, height: number): string {
  const streets: string[] = [];
  for (let row = -1; row <= height / CELL_SIZE; row++) {
    for (let column = -1; column <= width / CELL_SIZE; column++) {
      const start = `M${getJunction(column, row)}`;
      if (getNoise(column, row, 2) < STREET_DENSITY)
        streets.push(`${start}L${getJunction(column + 1, row)}`);
      if (getNoise(column, row, 3) < STREET_DENSITY)
        streets.push(`${start}L${getJunction(column, row + 1)}`);
    }
  }
  return streets.join('');
}

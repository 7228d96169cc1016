/** A Sunday at noon. Every test starts with the clock stopped here. */
export const TEST_START_TIME = '2027-01-10T12:00:00+05:30';

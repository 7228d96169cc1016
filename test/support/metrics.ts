/** Scrapes a metrics server, and sums the series whose name and labels start with `seriesPrefix`. */
export async function readMetric(metricsPort, seriesPrefix) {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  return (await response.text())
    .split('\n')
    .filter((line) => line.startsWith(seriesPrefix))
    .reduce((sum, line) => sum + Number(line.split(' ').at(-1)), 0);
}

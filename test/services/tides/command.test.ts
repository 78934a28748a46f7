import { spawnSync } from 'node:child_process';

function runTides(...args: string[]) {
  return spawnSync('npm', ['run', '--silent', 'tides', '--', ...args], { encoding: 'utf8' });
}

test('--json prints the extremes of the station', () => {
  const { stdout } = runTides('--json', '--station=noaa/8725858', '--from=2027-01-10', '--days=1');

  expect(JSON.parse(stdout)[0]).toEqual({
    stationId: 'noaa/8725858',
    time: expect.stringMatching(/^2027-01-10T/),
    heightM: expect.any(Number),
    type: 'high',
    fetchedAt: expect.any(String),
  });
});

test('a height that rounds to zero has no minus sign', () => {
  const { stdout } = runTides('--station=noaa/9494935', '--from=2027-01-11', '--days=1');

  expect(stdout).toContain('2027-01-11 05:11  low    0.00 m');
});

test('a date that does not exist is rejected', () => {
  const { status, stderr } = runTides('--station=noaa/8725858', '--from=2027-02-31');

  expect(status).toBe(1);
  expect(stderr).toContain('--from must be an ISO 8601 date');
});

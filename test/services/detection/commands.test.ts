import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIXTURE_PATH = 'test/fixtures/scenes/tooth-20cm.jpg';

function runScript(name: string, ...args: string[]) {
  return spawnSync('npm', ['run', '--silent', name, '--', ...args], { encoding: 'utf8' });
}

describe('npm run detect', () => {
  it('prints one JSON line per image', () => {
    const { stdout } = runScript('detect', '--json', '--mode', 'basic', FIXTURE_PATH);

    expect(JSON.parse(stdout)).toEqual({
      file: FIXTURE_PATH,
      elapsedMs: expect.any(Number),
      detections: [
        {
          box: expect.any(Object),
          confidence: expect.any(Number),
          estDistanceM: expect.closeTo(0.2, 1),
        },
      ],
    });
  });

  it('names an unreadable file, and still reports the next one', () => {
    const { status, stdout, stderr } = runScript('detect', 'package.json', FIXTURE_PATH);

    expect(status).toBe(1);
    expect(stderr).toContain('Cannot read image package.json');
    expect(stdout).toContain(`${FIXTURE_PATH}: 1 tooth`);
  });

  it('rejects an unknown mode', () => {
    const { status, stderr } = runScript('detect', '--mode', 'wide', FIXTURE_PATH);

    expect(status).toBe(1);
    expect(stderr).toContain('--mode must be basic or premium, not "wide"');
  });

  it('writes an annotated image', () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'detect-'));

    runScript('detect', '--annotate', outputDirectory, FIXTURE_PATH);
    const fileNames = readdirSync(outputDirectory);
    rmSync(outputDirectory, { recursive: true });

    expect(fileNames).toEqual(['tooth-20cm-detections.jpg']);
  });
});

describe('npm run evaluate', () => {
  it('names a missing labels file', () => {
    const { status, stderr } = runScript('evaluate', 'docs');

    expect(status).toBe(1);
    expect(stderr).toContain(`Cannot read labels ${join('docs', 'labels.json')}`);
  });
});

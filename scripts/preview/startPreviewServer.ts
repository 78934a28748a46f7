import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const VITE_PATH = 'node_modules/vite/bin/vite.js';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the browser preview into a temporary directory and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'toothline-preview-'));
  const sharedArguments = ['--config', 'dev/vite.config.mts', '--outDir', outputDirectory];
  const env = { ...process.env, NODE_ENV: 'production' };
  const buildArguments = ['build', '--emptyOutDir', '--minify', 'false', '--logLevel', 'error'];
  execFileSync(process.execPath, [VITE_PATH, ...buildArguments, ...sharedArguments], {
    env,
    stdio: 'inherit',
  });

  const serveArguments = ['preview', '--host', '127.0.0.1', '--port', '0'];
  const server = spawn(process.execPath, [VITE_PATH, ...serveArguments, ...sharedArguments], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const stop = async (): Promise<void> => {
    server.kill();
    await once(server, 'exit');
    rmSync(outputDirectory, { recursive: true });
  };

  for await (const line of createInterface({ input: server.stdout })) {
    const url = stripVTControlCharacters(line).match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    if (url) {
      return { url, stop };
    }
  }
  throw new Error('vite preview exited before it printed its address');
}

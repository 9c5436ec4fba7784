// Usage: node dev/sweeps/audioFiles.js
// Exports a blues chorus in every style as WAV and M4A, and checks both files with ffmpeg: decoder
// warnings, length, signal-to-noise ratio, bit rate, loudness and true peak.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadRenderer } from '../../chart-book-app/scripts/loadRenderer.js';
import { SOUNDS } from '../../chart-book-app/src/music/band/sounds.js';
import { STYLES } from '../../chart-book-app/src/music/band/styles.js';
import { writeM4a, writeWav } from '../../chart-book-app/src/music/formats/audioFile.js';
import { SAMPLE_RATE } from '../../chart-book-app/src/music/sound/frames.js';
import {
  createPcmSource,
  createPerformance,
  renderPerformance,
} from '../../chart-book-app/test/fakes/audioFixtures.js';
import { measureLufs, measureSnrDb } from '../../chart-book-app/test/fakes/audioMetrics.js';
import { BLUES_IN_F } from '../../chart-book-app/test/fakes/songs.js';

/** The inclusive range of each measurement. */
const EXPECTED_RANGES = {
  warningCount: [0, 0],
  durationErrorFrames: [0, 0],
  // ffmpeg 5 outputs the last packet whole, including the silence that pads it.
  paddingFrames: [0, 1023],
  snrDb: [18, Infinity],
  kilobitsPerSecond: [182, 202],
  lufs: [-20, -12],
  meterErrorLu: [-0.2, 0.2],
  truePeakDb: [-Infinity, -1],
};

function runFfmpeg(args) {
  const { error, status, stdout, stderr } = spawnSync('ffmpeg', ['-nostdin', ...args], {
    maxBuffer: Infinity,
  });
  if (error) throw new Error('This sweep needs ffmpeg on the PATH', { cause: error });
  if (status !== 0) throw new Error(`ffmpeg exited with status ${status}: ${stderr}`);
  return { stdout, log: stderr.toString() };
}

function decodeWithFfmpeg(path) {
  const { stdout, log } = runFfmpeg(['-v', 'warning', '-i', path, '-f', 's16le', '-']);
  return {
    pcm: new Int16Array(new Uint8Array(stdout).buffer),
    warnings: log.split('\n').filter(Boolean),
  };
}

function probeFrameCount(path) {
  const args = ['-v', 'error', '-show_entries', 'stream=duration_ts', '-of', 'csv=p=0', path];
  return Number(execFileSync('ffprobe', args));
}

function meterWithFfmpeg(path) {
  const { log } = runFfmpeg(['-i', path, '-af', 'ebur128=peak=true', '-f', 'null', '-']);
  const [, lufs, truePeakDb] = log.match(/Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s);
  return { lufs: Number(lufs), truePeakDb: Number(truePeakDb) };
}

async function measureExports(pcm, directory) {
  const source = createPcmSource(pcm);
  const wavPath = join(directory, 'export.wav');
  const m4aPath = join(directory, 'export.m4a');
  await writeFile(wavPath, writeWav(source));
  await writeFile(m4aPath, writeM4a(source));
  const decoded = decodeWithFfmpeg(m4aPath);
  const { lufs, truePeakDb } = meterWithFfmpeg(wavPath);
  return {
    warningCount: decoded.warnings.length,
    durationErrorFrames: probeFrameCount(m4aPath) - source.frameCount,
    paddingFrames: (decoded.pcm.length - pcm.length) / 2,
    snrDb: measureSnrDb(pcm, decoded.pcm),
    kilobitsPerSecond: (8 * statSync(m4aPath).size * SAMPLE_RATE) / source.frameCount / 1000,
    lufs,
    meterErrorLu: measureLufs(pcm) - lufs,
    truePeakDb,
  };
}

const renderer = await loadRenderer(Object.keys(SOUNDS));
const directory = mkdtempSync(join(tmpdir(), 'shedbook-audio-'));
const results = [];
try {
  for (const { id } of STYLES) {
    const pcm = renderPerformance(renderer, createPerformance(id, { bars: BLUES_IN_F }));
    results.push({ styleId: id, ...(await measureExports(pcm, directory)) });
  }
} finally {
  rmSync(directory, { recursive: true });
}

for (const [name, [min, max]] of Object.entries(EXPECTED_RANGES)) {
  const values = results.map((result) => result[name]);
  console.log(`${name}: ${Math.min(...values).toFixed(1)} to ${Math.max(...values).toFixed(1)}`);
  for (const result of results) {
    if (result[name] >= min && result[name] <= max) continue;
    console.log(`  FAIL ${result.styleId}: ${result[name]}`);
    process.exitCode = 1;
  }
}

import { spawnSync } from 'node:child_process';
import { writeAtomically } from '../content/writeAtomically';

/** Writes mono AAC with its table of contents first, so that it plays before it has all arrived. */
export function writeClip(file: string, samples: Float32Array[], sampleRate: number): void {
  const from = `-v error -f f32le -ar ${sampleRate} -ac 1 -i -`;
  const to = '-c:a aac -b:a 40k -movflags +faststart -bitexact -f ipod';
  const input = Buffer.concat(
    samples.map(({ buffer, byteOffset, byteLength }) =>
      Buffer.from(buffer, byteOffset, byteLength),
    ),
  );
  writeAtomically(file, (temporary) => {
    const { error, status, stderr } = spawnSync(
      'ffmpeg',
      [...`${from} ${to}`.split(' '), temporary],
      { input },
    );
    if (status !== 0) throw new Error(`ffmpeg must be installed and work: ${stderr ?? error}`);
  });
}

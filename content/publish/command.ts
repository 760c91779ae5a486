/** `npm run publish:content -- <folder> [--version N]` */
import { parseArgs } from 'node:util';
import { environment } from '../../scripts/buildSettings';
import { ContentError } from '../ContentError';
import { fromCaller, PACK_FILE } from '../paths';
import { publicKeyOf, publicKeys, signingKey } from './keys';
import { publish, readPublished } from './publish';

const USAGE = 'Usage: npm run publish:content -- <folder> [--version N]';

function readArguments(): { folder: string; version?: number } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { version: { type: 'string' } },
  });
  const [folder] = positionals;
  if (!folder || positionals.length > 1) throw new ContentError(USAGE);
  if (values.version !== undefined && !/^[1-9]\d{0,8}$/.test(values.version)) {
    throw new ContentError(`The version must be a whole number from 1, not "${values.version}".`);
  }
  return {
    folder: fromCaller(folder),
    version: values.version ? Number(values.version) : undefined,
  };
}

try {
  const { folder, version } = readArguments();
  const env = environment();
  const key = signingKey(env);
  if (!publicKeys(env).includes(publicKeyOf(key))) {
    throw new ContentError(
      'The signing key is not among those of CONTENT_PUBLIC_KEY, so the apps would refuse this update. Set CONTENT_SIGNING_KEY.',
    );
  }
  const before = readPublished(folder)?.version ?? 0;
  const manifest = publish({ pack: PACK_FILE, folder, key, version });
  const megabytes = (manifest.size / 1e6).toFixed(1);
  console.log(`Published version ${manifest.version} (${megabytes} MB) in ${folder}`);
  console.log(`Public key: ${publicKeyOf(key)}`);
  if (before > manifest.version) {
    console.warn(`The folder offered version ${before}. Devices that have that one will keep it.`);
  }
} catch (error) {
  console.error(`Nothing was published.\n${(error as Error).message}`);
  process.exitCode = 1;
}

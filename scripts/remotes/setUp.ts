/** The sync tests need rclone. This installs Debian's if it is missing and may be installed. */
import { spawnSync } from 'node:child_process';
import { aptInstall, canUseApt } from '../apt';

if (spawnSync('rclone', ['version']).error) {
  if (!canUseApt)
    throw new Error(
      'Install rclone, from your system’s packages or conda-forge: the sync tests use it.',
    );
  aptInstall('rclone');
}

// Preloaded into a server. After SIGUSR2, every write to a file fails as it does on a full disk.
import fs from 'node:fs';

process.on('SIGUSR2', () => {
  fs.writeSync = () => {
    throw Object.assign(new Error('no space left on device'), {code: 'ENOSPC'});
  };
  console.log('The disk is full.');
});

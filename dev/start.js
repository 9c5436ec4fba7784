import concurrently from 'concurrently';

const app = {
  name: 'app',
  command: `expo start --web ${process.argv.slice(2).join(' ')}`,
  cwd: import.meta.dirname,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

concurrently([app], { raw: true, killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});

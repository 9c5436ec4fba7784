import { impactAsync } from 'expo-haptics';
import { createHapticsService } from '../../src/services/HapticsService.js';

jest.mock('expo-haptics');

beforeEach(() => impactAsync.mockReset().mockResolvedValue());

test('an accented beat is a heavy impact, and any other is light', () => {
  const haptics = createHapticsService();
  haptics.beat({ isAccent: true });
  haptics.beat({ isAccent: false });
  expect(impactAsync.mock.calls).toEqual([['heavy'], ['light']]);
});

test('a native rejection does not reach the caller', async () => {
  impactAsync.mockRejectedValue(new Error('No vibrator'));
  await expect(createHapticsService().beat({ isAccent: true })).resolves.toBeUndefined();
});

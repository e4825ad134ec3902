import { waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { logger } from '../../utils/logger.js';
import { createHapticsAdapter } from '../haptics.js';

jest.mock('expo-haptics');
jest.mock('../../utils/logger.js');

const adapter = createHapticsAdapter();

test.each([
  ['impact', 'impactAsync', 'medium'],
  ['success', 'notificationAsync', 'success'],
  ['warning', 'notificationAsync', 'warning'],
  ['error', 'notificationAsync', 'error'],
])('plays %s feedback with %s(%p)', (kind, functionName, expectedArgument) => {
  const playNativeFeedback = Haptics[functionName].mockResolvedValue();

  adapter.playFeedback(kind);

  expect(playNativeFeedback).toHaveBeenLastCalledWith(expectedArgument);
});

test('logs a failure instead of rejecting', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));

  adapter.playFeedback('selection');

  await waitFor(() => expect(logger.warn).toHaveBeenCalledTimes(1));
});

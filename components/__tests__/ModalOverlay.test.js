import { render, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { ModalOverlay } from '../ModalOverlay.js';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

test.each([
  [false, { animationIn: 'slideInUp', animationInTiming: 280 }],
  [true, { animationIn: 'fadeIn', animationInTiming: 150 }],
])('with reduced motion %p, a sheet enters with %j', (isMotionReduced, expectedProps) => {
  useReducedMotion.mockReturnValue(isMotionReduced);
  render(<ModalOverlay isVisible={false} variant="sheet" />);
  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject(expectedProps);
});

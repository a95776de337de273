import { buildEstimate } from '@/test/signals/peaks';

import { smoothEstimate } from './smoothing';

const previous = buildEstimate(440, { standardError: 0.5 });

test('averages a change that noise explains', () => {
  expect(smoothEstimate(buildEstimate(441, { standardError: 0.5 }), previous).frequency).toBeCloseTo(
    440.5,
    1,
  );
});

test('follows a change that noise does not explain', () => {
  expect(smoothEstimate(buildEstimate(450, { standardError: 0.5 }), previous).frequency).toBeCloseTo(450, 1);
});

test('does not average different notes', () => {
  expect(smoothEstimate(buildEstimate(466, { standardError: 20 }), previous).frequency).toBe(466);
});

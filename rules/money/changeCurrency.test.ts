import { MAX_AMOUNT } from '@/rules/records/limits';
import { toSnapshot } from '@/rules/studio/studio';
import { applyCommand, buildPayment, buildStudent, buildStudio } from '@/test/builders';

import { canChangeCurrency, changeCurrency } from './changeCurrency';

test('every stored amount keeps its face value', () => {
  const student = buildStudent({
    feeAmount: 200,
    earlierFees: [{ through: '2027-01', feeType: 'monthly', feeAmount: 180, billingDay: 1 }],
    adjustedFees: { '2027-02': 90 },
  });
  const studio = buildStudio({ students: [student], payments: [buildPayment({ amount: 120 })] });

  expect(toSnapshot(applyCommand(studio, changeCurrency('USD')))).toMatchObject({
    students: [{ feeAmount: 20000, earlierFees: [{ feeAmount: 18000 }], adjustedFees: { '2027-02': 9000 } }],
    payments: [{ amount: 12000 }],
    settings: { currency: 'USD' },
  });
});

test('dropped decimals round half up', () => {
  const studio = buildStudio({
    students: [buildStudent({ feeAmount: 4550 })],
    settings: { currency: 'EUR' },
  });
  expect(applyCommand(studio, changeCurrency('JPY')).students[0].feeAmount).toBe(46);
});

test('a change that would exceed the amount limit is refused', () => {
  const studio = buildStudio({
    students: [buildStudent()],
    payments: [buildPayment({ amount: MAX_AMOUNT })],
  });
  expect(canChangeCurrency(studio, 'USD')).toBe(false);
});

import { expect, test } from 'vitest';

import type { Product } from '../services/ports';
import { buildPlans } from './plans';

function createProduct(period: Product['period'], price: number): Product {
  return { id: period, period, price, displayPrice: `${price} €` };
}

test('the yearly plan comes first, and each plan states its billed amount', () => {
  const plans = buildPlans([createProduct('monthly', 2), createProduct('yearly', 18)]);

  expect(plans.map(({ priceText }) => priceText)).toEqual(['18 € a year', '2 € a month']);
});

test.each([
  { monthly: 1.99, yearly: 14.99, expected: 37 },
  { monthly: 1, yearly: 7.45, expected: 37 },
  { monthly: 10, yearly: 96, expected: 20 },
  { monthly: 1, yearly: 13, expected: 0 },
])('$yearly a year against $monthly a month saves $expected%', ({ monthly, yearly, expected }) => {
  const plans = buildPlans([createProduct('monthly', monthly), createProduct('yearly', yearly)]);

  expect(plans.map(({ savingPercent }) => savingPercent)).toEqual([expected, 0]);
});

test('a yearly plan without a monthly one claims no saving', () => {
  expect(buildPlans([createProduct('yearly', 18)])).toMatchObject([{ savingPercent: 0 }]);
});

import type { BillingPeriod } from '@dingdot/contract/tiers';

import type { Product } from '../services/ports';

const MONTHS_PER_YEAR = 12;
const PLAN_TEXTS: Record<BillingPeriod, { title: string; interval: string }> = {
  yearly: { title: 'Yearly', interval: 'a year' },
  monthly: { title: 'Monthly', interval: 'a month' },
};

export interface Plan {
  productId: string;
  period: BillingPeriod;
  title: string;
  /** The billed amount and its interval, such as "$1.99 a month". */
  priceText: string;
  /** The saving against monthly billing, or 0. Rounded down, so that it is never overstated. */
  savingPercent: number;
}

function computeSavingPercent(yearly: Product, monthly: Product): number {
  const savingRatio = 1 - yearly.price / (monthly.price * MONTHS_PER_YEAR);
  // Rounding to basis points first removes the floating-point error of an exact percentage.
  return Math.max(0, Math.floor(Math.round(savingRatio * 10_000) / 100));
}

function buildPlan({ id, period, displayPrice }: Product, savingPercent: number): Plan {
  const { title, interval } = PLAN_TEXTS[period];
  return { productId: id, period, title, priceText: `${displayPrice} ${interval}`, savingPercent };
}

/** Returns a plan for each product that the store offers, the yearly one first. */
export function buildPlans(products: Product[]): Plan[] {
  const yearly = products.find(({ period }) => period === 'yearly');
  const monthly = products.find(({ period }) => period === 'monthly');

  const plans: Plan[] = [];
  if (yearly) plans.push(buildPlan(yearly, monthly ? computeSavingPercent(yearly, monthly) : 0));
  if (monthly) plans.push(buildPlan(monthly, 0));
  return plans;
}

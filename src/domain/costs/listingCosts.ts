import type { Listing } from '../listings/types';
import { BUDGET_FIELDS, type CalculationContext } from '../preferences';
import { calculateBuyCosts } from './buyCosts';
import { calculateCarCosts } from './carCosts';
import { calculateRentCosts } from './rentCosts';

/** The figures that every mode has. Each mode's own type says what they include. */
export interface CostFigures {
  upfrontCash: number;
  monthlyCost: number | null;
  totalCost: number;
}

export function calculateCostFigures(listing: Listing, context: CalculationContext): CostFigures {
  switch (listing.mode) {
    case 'buy':
      return calculateBuyCosts(listing.fields, context.preferences);
    case 'rent':
      return calculateRentCosts(listing.fields);
    case 'car':
      return calculateCarCosts(listing.fields, context);
  }
}

/** What a budget is compared with: a home's price or rent, or a car's on-road price. */
export function getBudgetedAmount(listing: Listing, context: CalculationContext): number {
  return listing.type === 'home'
    ? listing.fields.price
    : calculateCarCosts(listing.fields, context).onRoadPrice;
}

/** Whole yuan above the budget of the listing's mode, or null within it or without one. */
export function getOverBudgetAmount(listing: Listing, context: CalculationContext): number | null {
  const budget = context.preferences[BUDGET_FIELDS[listing.mode]];
  if (budget === null) return null;
  const excess = Math.round(getBudgetedAmount(listing, context) - budget);
  return excess > 0 ? excess : null;
}

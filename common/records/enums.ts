export const MODES = ['buy', 'rent', 'car'] as const;
export type Mode = (typeof MODES)[number];

export const HOME_MODES = ['buy', 'rent'] as const;
export type HomeMode = (typeof HOME_MODES)[number];

export const LISTING_STATUSES = ['toView', 'viewed', 'shortlisted', 'rejected'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const COST_PERIODS = ['once', 'monthly'] as const;
export type CostPeriod = (typeof COST_PERIODS)[number];

export const FLOOR_LEVELS = ['low', 'mid', 'high'] as const;
export type FloorLevel = (typeof FLOOR_LEVELS)[number];

export const ORIENTATIONS = [
  'SN',
  'S',
  'SE',
  'SW',
  'E',
  'W',
  'EW',
  'NE',
  'NW',
  'N',
  'other',
] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const DECORATIONS = ['bare', 'basic', 'renovated', 'luxury'] as const;
export type Decoration = (typeof DECORATIONS)[number];

export const OWNERSHIP_YEARS = ['under2', 'over2', 'over5'] as const;
export type OwnershipYears = (typeof OWNERSHIP_YEARS)[number];

export const RENTAL_TYPES = ['whole', 'shared'] as const;
export type RentalType = (typeof RENTAL_TYPES)[number];

export const POWER_TYPES = ['petrol', 'bev', 'phev', 'erev', 'hev'] as const;
export type PowerType = (typeof POWER_TYPES)[number];

export const BODY_TYPES = [
  'sedan',
  'suv',
  'mpv',
  'hatchback',
  'liftback',
  'wagon',
  'sports',
  'pickup',
] as const;
export type BodyType = (typeof BODY_TYPES)[number];

export const LOAN_RATE_TYPES = ['amortised', 'flat'] as const;
export type LoanRateType = (typeof LOAN_RATE_TYPES)[number];

export const TRAVEL_MODES = ['driving', 'cycling', 'walking'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const COMMUTE_RULES = ['shortest', 'average', 'longest'] as const;
export type CommuteRule = (typeof COMMUTE_RULES)[number];

export const MORTGAGE_TYPES = ['commercial', 'providentFund', 'combined'] as const;
export type MortgageType = (typeof MORTGAGE_TYPES)[number];

export const REPAYMENT_METHODS = ['equalInstalment', 'equalPrincipal'] as const;
export type RepaymentMethod = (typeof REPAYMENT_METHODS)[number];

/** Whether the purchase is the family's first, second, or third or later home. */
export const HOME_ORDINALS = ['first', 'second', 'third'] as const;
export type HomeOrdinal = (typeof HOME_ORDINALS)[number];

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
export type PhotoMimeType = (typeof PHOTO_MIME_TYPES)[number];

export const FACTOR_KEYS = [
  'commute',
  'metro',
  'school',
  'buildingAge',
  'layout',
  'tax',
  'affordability',
  'discount',
  'performance',
  'trimLevel',
  'brand',
  'carAge',
  'colour',
  'dealer',
  'budgetFit',
  'userRating',
] as const;
export type FactorKey = (typeof FACTOR_KEYS)[number];

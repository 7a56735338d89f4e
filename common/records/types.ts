import type {
  BodyType,
  CommuteRule,
  CostPeriod,
  Decoration,
  FactorKey,
  FloorLevel,
  HomeMode,
  HomeOrdinal,
  ListingStatus,
  LoanRateType,
  MortgageType,
  Orientation,
  OwnershipYears,
  PhotoMimeType,
  PowerType,
  RentalType,
  RepaymentMethod,
  TravelMode,
} from './enums';

/** A blank field is absent if it was never set, and null if it was cleared. */
export type Optional<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

/** An ISO 8601 UTC time with milliseconds, as `Date.toISOString` writes it. */
export type Timestamp = string;

/** A calendar date as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A WGS-84 position. */
export interface GeoPoint {
  lat: number;
  lng: number;
}

export type LifecycleFields = {
  createdAt: Timestamp;
  deletedAt?: Timestamp | null;
  purgedAt?: Timestamp | null;
};

export interface ExtraCost {
  label: string;
  /** CNY. A subsidy is negative. */
  amount: number;
  period: CostPeriod;
}

/** New-energy purchase tax relief for invoices from `startDate` to `endDate`, inclusive. */
export interface PurchaseTaxRelief {
  startDate: CalendarDate;
  endDate: CalendarDate;
  reliefPct: number;
  reliefCap: number;
}

export type SharedListingValues = Optional<{
  notes: string;
  status: ListingStatus;
  viewingDate: CalendarDate;
  userRating: number;
  sourceUrl: string;
  extraCosts: ExtraCost[];
}>;

export type CommunityValues = { name: string } & Optional<{
  cityCode: string;
  district: string;
  street: string;
  lat: number;
  lng: number;
  metroStation: string;
  metroLine: string;
  metroDistanceM: number;
  schoolDistrict: string;
  schoolRating: number;
  buildYear: number;
}>;

export type HomeValues = {
  mode: HomeMode;
  communityId: string;
  /** CNY: the total price in buy mode, the monthly rent in rent mode. */
  price: number;
  areaSqm: number;
} & SharedListingValues &
  Optional<{
    layoutRooms: number;
    layoutHalls: number;
    layoutBathrooms: number;
    floor: number;
    totalFloors: number;
    /** The level that the user picked. It applies only while it cannot be derived from `floor`. */
    floorLevel: FloorLevel;
    orientation: Orientation;
    decoration: Decoration;
    hasElevator: boolean;
    originalPrice: number;
    taxFee: number;
    ownershipYears: OwnershipYears;
    isSellersOnlyHome: boolean;
    rentalType: RentalType;
    depositMonths: number;
    paymentMonths: number;
    platform: string;
    listingNo: string;
    agent: string;
    agentPhone: string;
  }>;

export type CarValues = {
  brand: string;
  series: string;
  guidePrice: number;
} & SharedListingValues &
  Optional<{
    trim: string;
    bodyType: BodyType;
    powerType: PowerType;
    colour: string;
    modelYear: number;
    isUsed: boolean;
    mileageKm: number;
    discount: number;
    powerKw: number;
    accel0to100: number;
    rangeKm: number;
    trimLevel: number;
    dealer: string;
    dealerRating: number;
    insurance: number;
    plateFee: number;
    purchaseDate: CalendarDate;
    purchaseTaxOverride: number;
    downPaymentPct: number;
    loanYears: number;
    annualRatePct: number;
    loanRateType: LoanRateType;
  }>;

export type CarModelValues = { brand: string; series: string } & Optional<{
  bodyType: BodyType;
  powerType: PowerType;
}>;

export type DestinationValues = { name: string; lat: number; lng: number } & Optional<{
  travelMode: TravelMode;
}>;

/** The route fields describe the endpoints and travel mode that they were computed for. */
export type CommuteValues = { communityId: string; destinationId: string } & Optional<{
  durationMin: number;
  distanceKm: number;
  polyline: string;
  computedAt: Timestamp;
  originLat: number;
  originLng: number;
  destinationLat: number;
  destinationLng: number;
  travelMode: TravelMode;
  manualDurationMin: number;
}>;

export type WeightSetValues = Optional<Record<FactorKey, number>>;

export type PreferencesValues = Optional<{
  budgetBuy: number;
  budgetRent: number;
  budgetCar: number;
  preferredBrands: string[];
  preferredColours: string[];
  commuteRule: CommuteRule;
  homeOrdinal: HomeOrdinal;
  agencyFeePct: number;
  mortgageType: MortgageType;
  mortgageDownPaymentPct: number;
  mortgageYears: number;
  repaymentMethod: RepaymentMethod;
  commercialRatePct: number;
  providentFundRatePct: number;
  /** CNY: the provident fund's part of a combined loan. */
  providentFundAmount: number;
  purchaseTaxTable: PurchaseTaxRelief[];
}>;

export type PhotoValues = {
  listingId: string;
  /** Photos sort by ascending position, and the first is the cover. */
  position: number;
  mimeType: PhotoMimeType;
} & Optional<{ width: number; height: number }>;

/** What users enter for each record type. */
export interface ValuesByType {
  community: CommunityValues;
  home: HomeValues;
  car: CarValues;
  carModel: CarModelValues;
  destination: DestinationValues;
  commute: CommuteValues;
  weightSet: WeightSetValues;
  preferences: PreferencesValues;
  photo: PhotoValues;
}

export type RecordType = keyof ValuesByType;

/** A type comes after the types that it refers to. */
export const RECORD_TYPES = [
  'community',
  'home',
  'car',
  'carModel',
  'destination',
  'commute',
  'weightSet',
  'preferences',
  'photo',
] as const satisfies readonly RecordType[];

export type RecordFields<Type extends RecordType> = ValuesByType[Type] & LifecycleFields;

/** Fields whose record type is not known at compile time. */
export type UntypedFields = Readonly<Record<string, unknown>>;

/** The id of a workspace's only `preferences` record. A `weightSet` has its mode as its id. */
export const PREFERENCES_ID = 'preferences';

export function getCommuteId(communityId: string, destinationId: string): string {
  return `${communityId}:${destinationId}`;
}

import type {
  BodyType,
  Decoration,
  FloorLevel,
  ListingStatus,
  LoanRateType,
  Mode,
  Orientation,
  OwnershipYears,
  PowerType,
  RentalType,
} from '../../../../common/records/enums';
import { createLabel, type Label } from './types';

// These words are part of the file format, so they do not follow changes to the screens' wording.

export const MODE_LABELS: Record<Mode, Label> = {
  buy: createLabel('买房', 'Buy'),
  rent: createLabel('租房', 'Rent'),
  car: createLabel('选车', 'Car'),
};

export const STATUS_LABELS: Record<ListingStatus, Label> = {
  toView: createLabel('待看', 'To view'),
  viewed: createLabel('已看', 'Viewed'),
  shortlisted: createLabel('候选', 'Shortlisted'),
  rejected: createLabel('已排除', 'Rejected'),
};

export const FLOOR_LEVEL_LABELS: Record<FloorLevel, Label> = {
  low: createLabel('低楼层', 'Low'),
  mid: createLabel('中楼层', 'Middle'),
  high: createLabel('高楼层', 'High'),
};

export const ORIENTATION_LABELS: Record<Orientation, Label> = {
  SN: createLabel('南北', 'South-north'),
  S: createLabel('南', 'South'),
  SE: createLabel('东南', 'South-east'),
  SW: createLabel('西南', 'South-west'),
  E: createLabel('东', 'East'),
  W: createLabel('西', 'West'),
  EW: createLabel('东西', 'East-west'),
  NE: createLabel('东北', 'North-east'),
  NW: createLabel('西北', 'North-west'),
  N: createLabel('北', 'North'),
  other: createLabel('其他', 'Other'),
};

export const DECORATION_LABELS: Record<Decoration, Label> = {
  bare: createLabel('毛坯', 'Bare'),
  basic: createLabel('简装', 'Basic'),
  renovated: createLabel('精装', 'Renovated'),
  luxury: createLabel('豪装', 'Luxury'),
};

export const OWNERSHIP_LABELS: Record<OwnershipYears, Label> = {
  under2: createLabel('未满两年', 'Under 2 years'),
  over2: createLabel('满两年', 'Over 2 years'),
  over5: createLabel('满五年', 'Over 5 years'),
};

export const RENTAL_TYPE_LABELS: Record<RentalType, Label> = {
  whole: createLabel('整租', 'Whole'),
  shared: createLabel('合租', 'Shared'),
};

export const POWER_TYPE_LABELS: Record<PowerType, Label> = {
  petrol: createLabel('汽油', 'Petrol'),
  bev: createLabel('纯电动', 'Battery electric'),
  phev: createLabel('插电混动', 'Plug-in hybrid'),
  erev: createLabel('增程式', 'Range extender'),
  hev: createLabel('油电混动', 'Hybrid'),
};

export const BODY_TYPE_LABELS: Record<BodyType, Label> = {
  sedan: createLabel('轿车', 'Sedan'),
  suv: createLabel('SUV', 'SUV'),
  mpv: createLabel('MPV', 'MPV'),
  hatchback: createLabel('两厢车', 'Hatchback'),
  liftback: createLabel('掀背车', 'Liftback'),
  wagon: createLabel('旅行车', 'Wagon'),
  sports: createLabel('跑车', 'Sports car'),
  pickup: createLabel('皮卡', 'Pickup'),
};

export const LOAN_RATE_TYPE_LABELS: Record<LoanRateType, Label> = {
  amortised: createLabel('年利率', 'Amortised'),
  flat: createLabel('年费率', 'Flat'),
};

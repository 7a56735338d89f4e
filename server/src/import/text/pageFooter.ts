import { findAll, keepToken } from './findings';
import { buildAlternation, regex } from './patterns';

/** A message may open with 推荐房源, so a heading counts only after this many characters. */
const MIN_LISTING_LENGTH = 150;

const OTHER_LISTINGS = buildAlternation(`
  为你推荐 为您推荐 推荐房源 推荐车源 推荐车辆 相似房源 相似车源 附近房源 周边房源 猜你喜欢 猜您喜欢
  看了又看 也会感兴趣 可能感兴趣 还看了 热门推荐
`);
const SITE_NOTICE = buildAlternation('icp备 icp证 版权所有 违法和不良信息 公网安备');
const FOOTER_START = regex`(?<=\n)(?:[^\n]{0,16}${OTHER_LISTINGS}[^\n]{0,4}(?=\n)|[^\n]{0,120}${SITE_NOTICE})`;

/** A page that was copied whole ends with other listings and the site's own address and phone. */
export function removePageFooter(text: string): string {
  const footer = findAll(text, FOOTER_START, keepToken).find(
    ({ start }) => start >= MIN_LISTING_LENGTH,
  );
  return text.slice(0, footer?.start);
}

import { buildCommunity, buildDestination, buildHome } from '../../dev/recordBuilders';
import { HOME_POINT } from '../../dev/testing/mapTestSupport';
import {
  getButton,
  getVisibleText,
  openApp,
  openListing,
  pressButton,
  setOnline,
} from '../support/preview';
import { test } from './captureTest';

const startsWith = (label: string) => new RegExp(`^${label}`);
const ONE_HOME = [buildCommunity('xixi', HOME_POINT), buildHome('home', 'xixi')];

async function openCommuteSection(page, t, title = '西溪云庐') {
  await openListing(page, title);
  const heading = await page
    .getByRole('heading', { name: t('commute.title'), exact: true })
    .boundingBox();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, heading.y - 130);
}

function refuseRoutes(page, status, code) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route('**/routes', route =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

test('routes', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await openCommuteSection(page, t);
  await capture('commute-section');
  await pressButton(page, t('commute.section.openMap'));
  await capture('commute-map');
  await pressButton(page, startsWith('她的公司'));
  await capture('commute-typed-minutes');
});

test('a community without a location', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await openCommuteSection(page, t, '运河宸园');
  await capture('commute-section-no-location');
  await pressButton(page, t('commute.setLocation'));
  await pressButton(page, startsWith('运河宸园, '));
  await capture('commute-picker-station');
});

test('failed and pending routes', async ({ page, t, capture }) => {
  await refuseRoutes(page, 503, 'mapDataUnavailable');
  await openApp(page, {
    records: [
      ...ONE_HOME,
      buildDestination('office', { name: '未来科技城海创园十八号楼研发中心' }),
    ],
  });
  await openCommuteSection(page, t);
  await capture('commute-section-no-map-data');
  await refuseRoutes(page, 422, 'noRoadNearby');
  await setOnline(page, false);
  await setOnline(page, true);
  await capture('commute-section-failed');
  await pressButton(page, t('commute.section.manage'));
  await capture('commute-destinations-failed');
  await page.route('**/routes', () => {});
  await pressButton(page, t('common.retry'));
  await capture('commute-destinations-progress');
});

test('adding a destination', async ({ page, t, capture }) => {
  await openApp(page, { records: ONE_HOME, settings: { cityCode: '330100' } });
  await openCommuteSection(page, t);
  await capture('commute-section-empty');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.destinations'));
  await capture('commute-destinations-empty');
  await pressButton(page, t('commute.destinations.add'));
  await pressButton(page, t('common.save'));
  await capture('commute-editor-errors');
  await pressButton(page, startsWith(t('commute.setLocation')));
  await capture('commute-picker');
  const searchField = page.getByRole('searchbox', { name: t('commute.picker.search') });
  await setOnline(page, false);
  await searchField.fill('西');
  await capture('commute-picker-offline');
  await setOnline(page, true);
  await getButton(page, startsWith('西溪软件园')).waitFor();
  await capture('commute-picker-results');
  await pressButton(page, startsWith('西溪软件园'));
  await pressButton(page, t('commute.picker.confirm'));
  await capture('commute-editor');
  await pressButton(page, t('commute.section.openMap'));
  await page.evaluate(() => window.preview.setPermissionDenied('location', true));
  await pressButton(page, t('commute.picker.currentLocation'));
  await capture('commute-picker-denied');
});

test('destinations and proposals', async ({ page, t, capture }) => {
  const records = [
    buildCommunity('exact', { name: '江南铭座', district: '上城区' }),
    buildCommunity('unknown', { name: '春江郦城' }),
  ];
  await openApp(page, { hasSampleData: true, records });
  await pressButton(page, t('settings.destinations'));
  await capture('commute-destinations');
  await pressButton(page, t('commute.proposals.open'));
  await getVisibleText(page, t('commute.proposals.hint')).waitFor();
  await capture('commute-proposals');
});

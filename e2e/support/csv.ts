import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** A Lianjia-style file: prices in 万 without a unit, one bad build year and one shifted row. */
export const HOMES_CSV = [
  '链家编号,小区名称,所在区域,总价,单价,房屋户型,所在楼层,建筑面积,房屋朝向,装修情况,建筑年代,挂牌时间',
  '107100000001,梧桐雅苑,浦东,450,66736,2室1厅1厨1卫,高楼层 (共6层),67.43㎡,南,精装,1995,2026-04-05',
  '107100000002,临江新村,普陀,215,52774,1室1厅1厨1卫,低楼层 (共6层),40.74㎡,北,简装,1986,2026-05-18',
  '107100000003,云栖公馆(二期),静安,723,80423,3室2厅1厨2卫,中楼层 (共24层),89.9㎡,南 北,精装,2018,2026-04-03',
  '107100000004,石库里,黄浦,380,95000,1室0厅1厨1卫,低楼层 (共3层),40㎡,南,简装,1936,2026-03-11',
  '107100000005,湖畔别墅,青浦,1200,40000,独栋别墅,低楼层 (共3层),4室2厅,南,毛坯,2005,2026-02-01',
  '1.07102E+11,锦绣家园,闵行,615,64425,2室2厅1厨1卫,中楼层 (共5层),95.46㎡,东南,暂无数据,2004,2026-04-16',
].join('\n');

export async function chooseCsvFile(
  page: Page,
  buttonLabel: string,
  content: string | Buffer,
  name = 'listings.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonLabel);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses Import or Export on one mode's card of the CSV screen. */
export function pressModeButton(page: Page, modeName: string, label: string) {
  return page
    .getByRole('group', { name: modeName, exact: true })
    .getByRole('button', { name: label, exact: true })
    .click();
}

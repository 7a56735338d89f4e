import { buildAlternation } from '../text/patterns';

const PROSE_VOCABULARY = buildAlternation(`
  的 了 是 叫 离 距 等 及 有 近 位于 坐落于 距离 附近 旁边 旁 边上 对面 周边 紧邻 紧靠 毗邻 临近 靠近 邻近 紧挨 挨着 直达 直通 门口 楼下
  出门 下楼 出小区 步行 走路 骑车 开车 之间 往返 通勤 上班 方向 沿线 地铁 地铁站 地铁口 轻轨 公交 号线 双轨 交通 分钟 小时
  出售 出租 急售 急卖 诚售 诚意 诚心 转租 急转 急租 招租 直租 整租 合租 短租 长租 转让 推荐 主推 力荐 新上 新出 上新 特价 降价 捡漏 笋盘 好房
  房源 房子 房屋 房间 住房 住宅 二手房 租房 买房 卖房 看房 现房 期房 婚房 次新 学区 学位 户型 楼层 面积 总价 单价 价格 售价 租金 月租 首付 税费
  房东 业主 房主 本人 个人 自家 自住 中介 经纪人 室友 女生 男生 情侣 同事 朋友 客户 联系 电话 微信 咨询 预约 关注 发布 维护 带看 钥匙
  主卧 次卧 主次卧 卧室 单间 开间 床位 独卫 阳台 入户花园 飘窗 客厅 厨房 卫生间 车位 电梯 步梯 复式 跃层 平层 边套 边户 顶楼 板楼 塔楼 板塔结合 居室
  精装 精装修 简装 豪装 毛坯 装修 家电 家具 拎包 入住 随时 齐全 采光 通透 朝南 朝北 朝东 朝西 南向 北向 南北 视野 安静 干净 环境 配套 位置 地段
  满五 满二 满两年 满五年 唯一 红本 产权 物业 民水 民电 暖气 供暖 月付 季付 押金 正规 品质 高档 高端 优质 精品 稀缺 成熟 大型 全新 超大 温馨 舒适
  封闭式 花园式 人车分流 方便 便利 适合 欢迎 喜欢 需要 可以 就是 还有 另有 现有 我们 我家 你好 您好 请问 大家 今天 今日 昨天 刚才 周末 上午 下午
  看了 看的 看过 去看 看看 看中 一套 一趟 一间 一个 这套 那套 这个 那个 这间 那间 这里 那里 那边 这边 本小区 该小区 同小区 老小区 新小区 大社区 所在
  地图 举报 对比 详情 信息 暂无 名称 地址 区域 商圈 板块 坐标 标题 首页 实拍 图片 链家 贝壳 安居客 自如 友家 豆瓣 找房 独栋 自营 服务费 带 送
`);

/** A word of listing prose, which a place name never contains. 自在 is common in names. */
export const PROSE_WORD = `(?:${PROSE_VOCABULARY}|(?<!自)在)`;

/** What is left of prose after its words are removed has one of these. Names almost never do. */
export const PROSE_CHARACTER =
  '[我你他她您们这那哪吗呢吧啊呀哦很挺也就还没不无请找看租售卖买装价费付押住搬给把被让要说问到去从个每约仅需含包件厅卫室房层]';

/** How the names of residential communities end. */
export const COMMUNITY_SUFFIX = buildAlternation(`
  花园 家园 嘉园 佳园 小区 社区 公寓 大厦 新村 新邨 新城 山庄 别墅 公馆 华庭 豪庭 名邸 府邸 官邸 名居 雅居 人家 世家 名门 华府 学府 首府 半岛
  东里 西里 南里 北里 中里 街坊 新寓 新居 大院 宿舍 家属院 胡同 苑 园 府 庭 邸 轩 阁 墅 郡 院 寓 筑 庐 坊
`);

/** Endings that communities share with malls, villages and business areas. */
export const WEAK_COMMUNITY_SUFFIX = buildAlternation(`
  广场 中心 天街 国际 天地 水岸 海岸 河畔 湖畔 绿洲 风景 印象 壹号 一号 一品 时代 世纪 阳光 春天 小镇 都市 星光 之星 之家 之光 森林 城 湾 里 居 村 台 岸 都 堡 座 境 著 宸 玺 悦
`);

/** A part of a community: 二期, 南区, A区, 七组团, 6号院. It belongs to the name. */
export const COMMUNITY_PART =
  '(?:第?[一二三四五六七八九十\\d]{1,2}(?:期|区|街区|组团|号院|村)|[东南西北中a-h][区苑园院]|\\(.期\\))';

export const DEVELOPER = buildAlternation(`
  万科 保利 恒大 碧桂园 融创 中海 华润 龙湖 绿地 绿城 金地 招商 世茂 旭辉 金茂 远洋 富力 雅居乐 金科 蓝光 阳光城 正荣 融信 中粮 首开 首创
  金隅 合生 越秀 华发 仁恒 建发 中铁 中建 中交 万达 鲁能 佳兆业 卓越 星河 华侨城 龙光 奥园 建业 朗诗 复地 大华 新湖 禹洲 泰禾 荣盛 中骏 美的
`);

/** Places that end like a community, but that a listing names only as a landmark. */
export const LANDMARK = buildAlternation(`
  公园 幼儿园 科技园 软件园 产业园 工业园 创业园 创意园 动物园 植物园 校园 乐园 医院 学院 法院 影院 剧院 研究院 设计院 保健院 政府 大悦城
  万象城 大学城 商城 古玩城 购物中心 商业中心 市中心 中心城 万达广场 公里 城区 市区 园区 校区 片区 开发区 新区 景区 商务区
`);

export const NAME_CHARACTER = '[\\u4e00-\\u9fffa-z0-9·+]';

/** Follows a community's name, and is no part of it. */
export const BUILDING_NUMBER = String.raw`\d{1,3}(?:号楼|栋|幢|单元)`;

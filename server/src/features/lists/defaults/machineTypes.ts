import type { ListEntry } from '../tables.js';
import { createEntry } from './createEntry.js';
import * as checklists from './checklists.js';

/** The 27 statutory construction machines and four others, the most common first. */
export const defaultMachineTypes: ListEntry[] = [
  createEntry(['굴착기', 'Excavator', '挖掘机', 'Máy xúc'], checklists.excavator),
  createEntry(['타워크레인', 'Tower crane', '塔式起重机', 'Cẩu tháp'], checklists.towerCrane),
  createEntry(
    ['기중기', 'Mobile crane', '移动式起重机', 'Cần cẩu di động'],
    checklists.mobileCrane,
  ),
  createEntry(['지게차', 'Forklift', '叉车', 'Xe nâng'], checklists.forklift),
  createEntry(
    ['고소작업대', 'Aerial work platform', '高空作业平台', 'Xe nâng người'],
    checklists.aerialPlatform,
  ),
  createEntry(['덤프트럭', 'Dump truck', '自卸车', 'Xe ben'], checklists.dumpTruck),
  createEntry(
    ['콘크리트펌프', 'Concrete pump', '混凝土泵车', 'Xe bơm bê tông'],
    checklists.concretePump,
  ),
  createEntry(
    ['항타 및 항발기', 'Pile driver and extractor', '打拔桩机', 'Máy đóng, nhổ cọc'],
    checklists.pileDriver,
  ),
  createEntry(['롤러', 'Roller', '压路机', 'Xe lu'], checklists.roller),
  createEntry(['로더', 'Loader', '装载机', 'Máy xúc lật'], checklists.loader),
  createEntry(['카고크레인', 'Truck crane', '随车起重机', 'Xe tải cẩu'], checklists.mobileCrane),
  createEntry(
    ['건설용 리프트', 'Construction hoist', '施工升降机', 'Vận thăng'],
    checklists.general,
  ),
  createEntry(['불도저', 'Bulldozer', '推土机', 'Máy ủi'], checklists.general),
  createEntry(['스크레이퍼', 'Scraper', '铲运机', 'Máy cạp'], checklists.general),
  createEntry(['모터그레이더', 'Motor grader', '平地机', 'Máy san'], checklists.general),
  createEntry(
    ['노상안정기', 'Soil stabiliser', '稳定土拌和机', 'Máy gia cố nền'],
    checklists.general,
  ),
  createEntry(
    ['콘크리트뱃칭플랜트', 'Concrete batching plant', '混凝土搅拌站', 'Trạm trộn bê tông'],
    checklists.general,
  ),
  createEntry(
    ['콘크리트피니셔', 'Concrete finisher', '混凝土整平机', 'Máy hoàn thiện bê tông'],
    checklists.general,
  ),
  createEntry(
    ['콘크리트살포기', 'Concrete spreader', '混凝土布料机', 'Máy rải bê tông'],
    checklists.general,
  ),
  createEntry(
    ['콘크리트믹서트럭', 'Concrete mixer truck', '混凝土搅拌车', 'Xe trộn bê tông'],
    checklists.general,
  ),
  createEntry(
    ['아스팔트믹싱플랜트', 'Asphalt mixing plant', '沥青搅拌站', 'Trạm trộn nhựa đường'],
    checklists.general,
  ),
  createEntry(
    ['아스팔트피니셔', 'Asphalt paver', '沥青摊铺机', 'Máy rải nhựa đường'],
    checklists.general,
  ),
  createEntry(
    ['아스팔트살포기', 'Asphalt distributor', '沥青洒布车', 'Xe tưới nhựa đường'],
    checklists.general,
  ),
  createEntry(
    ['골재살포기', 'Aggregate spreader', '骨料撒布机', 'Máy rải cốt liệu'],
    checklists.general,
  ),
  createEntry(['쇄석기', 'Crusher', '碎石机', 'Máy nghiền đá'], checklists.general),
  createEntry(['공기압축기', 'Air compressor', '空压机', 'Máy nén khí'], checklists.general),
  createEntry(['천공기', 'Drilling rig', '钻机', 'Máy khoan'], checklists.general),
  createEntry(
    ['자갈채취기', 'Gravel collector', '采砂石机', 'Máy khai thác sỏi'],
    checklists.general,
  ),
  createEntry(['준설선', 'Dredger', '挖泥船', 'Tàu nạo vét'], checklists.general),
  createEntry(
    ['특수건설기계', 'Special machinery', '特种工程机械', 'Máy chuyên dụng'],
    checklists.general,
  ),
  createEntry(['기타', 'Other', '其他', 'Khác'], checklists.general),
];

import type { ListEntry } from '../tables.js';
import { createEntry } from './createEntry.js';

/** The lower jobs follow the national integrated trade names. */
export const defaultJobs: ListEntry[] = [
  createEntry(
    ['일반', 'General', '普通', 'Phổ thông'],
    [
      ['보통인부', 'Labourer', '普工', 'Lao động phổ thông'],
      ['자재정리', 'Material handler', '材料整理工', 'Sắp xếp vật tư'],
      ['해체정리', 'Form stripper', '拆模工', 'Thợ tháo cốp pha'],
      ['양중', 'Lifting crew', '吊运工', 'Nâng chuyển vật tư'],
      ['할석공', 'Concrete chipper', '剔凿工', 'Thợ đục bê tông'],
      ['작업팀장', 'Crew leader', '班组长', 'Tổ trưởng'],
    ],
  ),
  createEntry(
    ['안전', 'Safety', '安全', 'An toàn'],
    [
      ['안전관리', 'Safety staff', '安全员', 'Nhân viên an toàn'],
      ['신호수', 'Signaller', '信号工', 'Người ra tín hiệu'],
      ['화재감시자', 'Fire watch', '动火监护人', 'Người canh lửa'],
      ['안전시설', 'Safety installer', '安全设施工', 'Thợ lắp thiết bị an toàn'],
      ['안전감시단', 'Safety monitor', '安全巡查员', 'Giám sát an toàn'],
    ],
  ),
  createEntry(
    ['토목', 'Civil', '土木', 'Hạ tầng'],
    [
      ['토공', 'Earthworks', '土方工', 'Thợ làm đất'],
      ['포장', 'Paving', '铺路工', 'Thợ làm đường'],
      ['궤도', 'Track', '轨道工', 'Thợ đường ray'],
      ['보링', 'Boring', '钻探工', 'Thợ khoan'],
      ['준설', 'Dredging', '疏浚工', 'Thợ nạo vét'],
      ['발파', 'Blasting', '爆破工', 'Thợ nổ mìn'],
      ['잠수', 'Diving', '潜水员', 'Thợ lặn'],
      ['조경', 'Landscaping', '绿化工', 'Thợ cảnh quan'],
      ['벌목', 'Tree felling', '伐木工', 'Thợ đốn cây'],
      ['측량', 'Surveying', '测量员', 'Trắc địa'],
    ],
  ),
  createEntry(
    ['골조', 'Structure', '主体结构', 'Kết cấu'],
    [
      ['형틀목공', 'Formwork carpenter', '模板工', 'Thợ cốp pha'],
      ['철근', 'Rebar', '钢筋工', 'Thợ cốt thép'],
      ['콘크리트', 'Concrete', '混凝土工', 'Thợ bê tông'],
      ['비계', 'Scaffolder', '架子工', 'Thợ giàn giáo'],
      ['강구조', 'Steel erector', '钢结构工', 'Thợ kết cấu thép'],
      ['철거', 'Demolition', '拆除工', 'Thợ phá dỡ'],
    ],
  ),
  createEntry(
    ['마감', 'Finishing', '装修', 'Hoàn thiện'],
    [
      ['건축목공', 'Carpenter', '木工', 'Thợ mộc'],
      ['조적', 'Bricklayer', '砌筑工', 'Thợ xây'],
      ['미장', 'Plasterer', '抹灰工', 'Thợ trát'],
      ['견출', 'Concrete surface finisher', '混凝土修面工', 'Thợ mài sửa bê tông'],
      ['방수', 'Waterproofer', '防水工', 'Thợ chống thấm'],
      ['코킹', 'Caulker', '打胶工', 'Thợ bắn keo'],
      ['타일', 'Tiler', '瓷砖工', 'Thợ ốp lát'],
      ['석공', 'Stonemason', '石工', 'Thợ đá'],
      ['도장', 'Painter', '油漆工', 'Thợ sơn'],
      ['도배', 'Paperhanger', '裱糊工', 'Thợ dán tường'],
      ['수장', 'Interior finisher', '室内装饰工', 'Thợ nội thất'],
      ['창호', 'Window fitter', '门窗工', 'Thợ lắp cửa'],
      ['유리', 'Glazier', '玻璃工', 'Thợ kính'],
      ['지붕', 'Roofer', '屋面工', 'Thợ lợp mái'],
      ['패널조립', 'Panel installer', '板材安装工', 'Thợ lắp tấm panel'],
    ],
  ),
  createEntry(
    ['설비', 'Mechanical', '设备', 'Thiết bị'],
    [
      ['건축배관', 'Plumber', '管道工', 'Thợ ống nước'],
      ['상하수도배관', 'Water and sewer pipes', '给排水管道工', 'Thợ cấp thoát nước'],
      ['보일러', 'Boilers', '锅炉工', 'Thợ lò hơi'],
      ['덕트', 'Ducts', '风管工', 'Thợ ống gió'],
      ['보온', 'Insulation', '保温工', 'Thợ bảo ôn'],
      ['건축기계설비', 'Building services', '建筑设备安装工', 'Thợ thiết bị tòa nhà'],
      ['일반기계설비', 'General machinery', '机械安装工', 'Thợ lắp máy'],
    ],
  ),
  createEntry(
    ['용접·제관', 'Welding', '焊接与铆工', 'Hàn và gò'],
    [
      ['일반용접', 'Welder', '焊工', 'Thợ hàn'],
      ['일반특수용접', 'Special welder', '特种焊工', 'Thợ hàn đặc biệt'],
      ['제관', 'Plate fabricator', '铆工', 'Thợ gò'],
    ],
  ),
  createEntry(
    ['플랜트', 'Plant', '工业装置', 'Nhà máy'],
    [
      ['플랜트기계설비', 'Plant machinery', '工业机械安装工', 'Thợ lắp máy nhà máy'],
      ['플랜트전기설비', 'Plant electrical', '工业电工', 'Thợ điện nhà máy'],
      ['플랜트계측설비', 'Plant instrumentation', '工业仪表工', 'Thợ đo lường nhà máy'],
      ['플랜트배관', 'Plant piping', '工业管道工', 'Thợ ống nhà máy'],
      ['플랜트제관', 'Plant fabrication', '工业铆工', 'Thợ gò nhà máy'],
      ['플랜트용접', 'Plant welding', '工业焊工', 'Thợ hàn nhà máy'],
      ['플랜트특수용접', 'Plant special welding', '工业特种焊工', 'Thợ hàn đặc biệt nhà máy'],
      ['플랜트덕트', 'Plant ducts', '工业风管工', 'Thợ ống gió nhà máy'],
      ['플랜트보온', 'Plant insulation', '工业保温工', 'Thợ bảo ôn nhà máy'],
    ],
  ),
  createEntry(
    ['전기·통신', 'Electrical', '电气与通信', 'Điện và viễn thông'],
    [
      ['내선전기', 'Interior wiring', '内线电工', 'Thợ điện trong nhà'],
      ['외선전기', 'Exterior lines', '外线电工', 'Thợ đường dây'],
      ['송변전', 'Transmission', '输变电工', 'Thợ truyền tải điện'],
      ['배전', 'Distribution', '配电工', 'Thợ phân phối điện'],
      ['정보통신', 'Telecommunications', '通信工', 'Thợ viễn thông'],
      ['철도신호제어', 'Railway signalling', '铁路信号工', 'Thợ tín hiệu đường sắt'],
    ],
  ),
  createEntry(
    ['건설기계', 'Machinery', '工程机械', 'Máy xây dựng'],
    [
      ['굴착기 운전', 'Excavator operator', '挖掘机司机', 'Lái máy xúc'],
      ['타워크레인 운전', 'Tower crane operator', '塔吊司机', 'Lái cẩu tháp'],
      ['기중기 운전', 'Mobile crane operator', '起重机司机', 'Lái cần cẩu'],
      ['지게차 운전', 'Forklift operator', '叉车司机', 'Lái xe nâng'],
      ['고소작업대 운전', 'Aerial platform operator', '高空作业车司机', 'Lái xe nâng người'],
      ['덤프트럭 운전', 'Dump truck driver', '自卸车司机', 'Lái xe ben'],
      ['콘크리트펌프 운전', 'Concrete pump operator', '混凝土泵车司机', 'Vận hành bơm bê tông'],
      ['항타기 운전', 'Pile driver operator', '打桩机司机', 'Vận hành máy đóng cọc'],
      ['롤러 운전', 'Roller operator', '压路机司机', 'Lái xe lu'],
      ['로더 운전', 'Loader operator', '装载机司机', 'Lái máy xúc lật'],
      ['기타 건설기계 운전', 'Other machine operator', '其他机械司机', 'Vận hành máy khác'],
    ],
  ),
];

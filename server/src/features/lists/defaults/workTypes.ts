import type { ListEntry } from '../tables.js';
import { createEntry } from './createEntry.js';

/** Follows the task names of ratelworks/agent-safety-oss (MIT), which draws on KOSHA material. */
export const defaultWorkTypes: ListEntry[] = [
  createEntry(
    [
      '가설·비계공사',
      'Temporary works and scaffolding',
      '临时设施与脚手架',
      'Công trình tạm và giàn giáo',
    ],
    [
      ['강관비계', 'Tube scaffold', '钢管脚手架', 'Giàn giáo ống thép'],
      ['강관틀비계', 'Frame scaffold', '门式脚手架', 'Giàn giáo khung'],
      ['시스템비계', 'System scaffold', '盘扣式脚手架', 'Giàn giáo hệ thống'],
      ['이동식비계', 'Mobile scaffold', '移动式脚手架', 'Giàn giáo di động'],
      ['말비계', 'Trestle', '马凳', 'Ghế thao tác'],
      ['달비계', 'Suspended scaffold', '悬吊式脚手架', 'Giàn giáo treo cáp'],
      ['달대비계', 'Hanging scaffold', '悬挂式脚手架', 'Giàn giáo treo cố định'],
      ['작업의자형 달비계', 'Bosun’s chair', '座板式吊具', 'Ghế đu dây'],
      ['작업발판', 'Work platform', '作业平台', 'Sàn thao tác'],
      ['이동식 사다리', 'Ladder', '便携式梯子', 'Thang di động'],
      ['가설 경사로', 'Temporary ramp', '临时坡道', 'Đường dốc tạm'],
      [
        '가설통로 또는 가설계단',
        'Temporary walkway or stairs',
        '临时通道或楼梯',
        'Lối đi, cầu thang tạm',
      ],
      ['낙하물 방지망', 'Debris net', '防坠物网', 'Lưới chắn vật rơi'],
      ['추락방지망', 'Safety net', '防坠安全网', 'Lưới chống ngã'],
      ['방호선반', 'Protection fan', '防护棚', 'Mái chắn vật rơi'],
      ['철골 승강용트랩', 'Steelwork access ladder', '钢结构爬梯', 'Thang leo kết cấu thép'],
    ],
  ),
  createEntry(
    ['토공·굴착공사', 'Earthworks', '土方与开挖', 'Đào đắp đất'],
    [
      ['굴착', 'Excavation', '开挖', 'Đào đất'],
      ['되메움', 'Backfill', '回填', 'Lấp đất'],
      ['맨홀 및 관부설', 'Manholes and pipe laying', '检查井与管道铺设', 'Hố ga và đặt ống'],
      ['부대토목', 'Ancillary civil works', '附属土木工程', 'Hạ tầng phụ trợ'],
      ['비개착', 'Trenchless work', '非开挖施工', 'Thi công không đào hở'],
      [
        '지장물조사 및 이설',
        'Utility survey and relocation',
        '管线勘查与迁移',
        'Khảo sát, di dời công trình ngầm',
      ],
    ],
  ),
  createEntry(
    ['흙막이공사', 'Earth retention', '基坑支护', 'Chống vách đất'],
    [
      ['엄지말뚝+토류판', 'Soldier piles and lagging', '型钢桩加挡土板', 'Cọc chống và ván chắn'],
      ['CIP', 'Cast-in-place pile wall', '灌注排桩', 'Tường cọc đổ tại chỗ'],
      ['강널말뚝', 'Sheet piles', '钢板桩', 'Cừ thép'],
      ['지하연속벽', 'Diaphragm wall', '地下连续墙', 'Tường vây'],
      ['소일시멘트', 'Soil-cement wall', '水泥土墙', 'Tường xi măng đất'],
      ['소일 네일링', 'Soil nailing', '土钉支护', 'Đinh đất'],
      ['지반앵커', 'Ground anchors', '锚杆', 'Neo đất'],
      ['띠장·버팀대', 'Wales and struts', '围檩与支撑', 'Dầm biên và thanh chống'],
      ['띠장 긴장 공법', 'Prestressed wales', '预应力围檩', 'Dầm biên dự ứng lực'],
      ['공통·부대', 'General and ancillary work', '通用及附属作业', 'Công việc chung, phụ trợ'],
    ],
  ),
  createEntry(
    ['파일·항타공사', 'Piling', '桩基工程', 'Thi công cọc'],
    [
      ['기초파일', 'Foundation piles', '基础桩', 'Cọc móng'],
      ['현장타설말뚝', 'Bored piles', '灌注桩', 'Cọc khoan nhồi'],
    ],
  ),
  createEntry(
    ['발파공사', 'Blasting', '爆破工程', 'Công tác nổ mìn'],
    [['발파', 'Blasting', '爆破', 'Nổ mìn']],
  ),
  createEntry(
    ['거푸집·동바리공사', 'Formwork and shoring', '模板与支撑', 'Cốp pha và cây chống'],
    [
      ['거푸집', 'Formwork', '模板', 'Cốp pha'],
      ['벽체 거푸집(유로폼)', 'Wall panel forms', '墙体组合模板', 'Cốp pha tường'],
      ['갱폼', 'Gang forms', '大模板', 'Cốp pha tấm lớn'],
      ['시스템폼', 'System forms', '系统模板', 'Cốp pha hệ thống'],
      ['슬립폼', 'Slip forms', '滑模', 'Cốp pha trượt'],
    ],
  ),
  createEntry(
    ['철근공사', 'Reinforcement', '钢筋工程', 'Công tác cốt thép'],
    [['철근', 'Rebar work', '钢筋作业', 'Lắp cốt thép']],
  ),
  createEntry(
    ['콘크리트타설공사', 'Concrete', '混凝土工程', 'Công tác bê tông'],
    [['콘크리트', 'Concrete pouring', '混凝土浇筑', 'Đổ bê tông']],
  ),
  createEntry(
    ['철골공사', 'Structural steel', '钢结构工程', 'Kết cấu thép'],
    [
      ['철골', 'Steel erection', '钢结构安装', 'Lắp dựng kết cấu thép'],
      ['조립강주', 'Fabricated steel poles', '组装式钢柱', 'Cột thép lắp ghép'],
      ['판넬 등 외부마감', 'Cladding', '外墙板安装', 'Ốp mặt ngoài'],
    ],
  ),
  createEntry(
    ['양중기공사', 'Lifting equipment', '起重设备', 'Thiết bị nâng'],
    [
      ['타워크레인', 'Tower crane', '塔式起重机', 'Cẩu tháp'],
      ['건설용 리프트', 'Construction hoist', '施工升降机', 'Vận thăng'],
      ['곤돌라', 'Gondola', '吊篮', 'Sàn treo gondola'],
    ],
  ),
  createEntry(
    ['방수·습식공사', 'Waterproofing and wet trades', '防水与湿作业', 'Chống thấm và xây trát'],
    [
      ['방수', 'Waterproofing', '防水', 'Chống thấm'],
      ['조적', 'Masonry', '砌筑', 'Xây gạch'],
      ['미장', 'Plastering', '抹灰', 'Trát vữa'],
      ['석재 및 타일', 'Stone and tile', '石材与瓷砖', 'Ốp lát đá, gạch'],
    ],
  ),
  createEntry(
    ['도장공사', 'Painting', '涂装工程', 'Công tác sơn'],
    [['도장', 'Painting', '涂装', 'Sơn']],
  ),
  createEntry(
    ['수장·내부마감', 'Interior finishing', '室内装修', 'Hoàn thiện nội thất'],
    [['수장', 'Interior finishing', '室内装饰', 'Ốp trần, tường, sàn']],
  ),
  createEntry(
    ['창호·유리', 'Windows and glazing', '门窗与玻璃', 'Cửa và kính'],
    [['창호 및 유리', 'Windows and glazing', '门窗及玻璃安装', 'Lắp cửa và kính']],
  ),
  createEntry(
    ['금속·잡철공사', 'Metalwork', '金属工程', 'Công tác kim loại'],
    [['금속·잡철물', 'Miscellaneous metalwork', '零星金属构件', 'Cấu kiện kim loại phụ']],
  ),
  createEntry(
    ['전기·배선공사', 'Electrical', '电气工程', 'Công tác điện'],
    [
      ['가설전기', 'Temporary power', '临时用电', 'Điện tạm'],
      ['전기설비', 'Electrical installation', '电气安装', 'Lắp đặt điện'],
      ['통신설비', 'Telecommunications', '通信设备', 'Viễn thông'],
    ],
  ),
  createEntry(
    ['덕트·기계설비공사', 'Mechanical', '风管与机械设备', 'Ống gió và thiết bị cơ khí'],
    [['기계설비', 'Mechanical installation', '机械设备安装', 'Lắp thiết bị cơ khí']],
  ),
  createEntry(
    ['배관·위생공사', 'Plumbing', '给排水工程', 'Cấp thoát nước'],
    [['소방배관', 'Fire protection piping', '消防管道', 'Đường ống chữa cháy']],
  ),
  createEntry(
    ['승강기설치', 'Elevators', '电梯工程', 'Thang máy'],
    [['승강기 설치', 'Elevator installation', '电梯安装', 'Lắp thang máy']],
  ),
  createEntry(
    ['지붕·조경공사', 'Roofing and landscaping', '屋面与绿化', 'Mái và cảnh quan'],
    [
      ['지붕', 'Roofing', '屋面', 'Lợp mái'],
      ['조경', 'Landscaping', '园林绿化', 'Cảnh quan'],
    ],
  ),
  createEntry(
    ['도로·포장공사', 'Roads', '道路工程', 'Làm đường'],
    [
      ['가설도로', 'Temporary road', '临时道路', 'Đường tạm'],
      ['포설 및 다짐', 'Spreading and compaction', '摊铺与压实', 'Rải và đầm'],
      ['포장', 'Paving', '路面铺装', 'Thảm mặt đường'],
    ],
  ),
  createEntry(
    ['교량·항만공사', 'Bridges and harbours', '桥梁与港口', 'Cầu và cảng'],
    [
      ['PSC교량', 'Prestressed concrete bridge', '预应力混凝土桥', 'Cầu bê tông dự ứng lực'],
      ['강교설치', 'Steel bridge', '钢桥架设', 'Lắp cầu thép'],
      ['사장교', 'Cable-stayed bridge', '斜拉桥', 'Cầu dây văng'],
      ['현수교', 'Suspension bridge', '悬索桥', 'Cầu treo'],
      ['FCM', 'Free cantilever (FCM)', '悬臂施工法', 'Đúc hẫng'],
      ['ILM', 'Incremental launching (ILM)', '顶推法', 'Đúc đẩy'],
      ['MSS', 'Movable scaffolding (MSS)', '移动模架法', 'Đà giáo di động'],
      ['PSM', 'Precast segments (PSM)', '预制节段法', 'Lắp đốt đúc sẵn'],
      ['가체절', 'Cofferdam', '围堰', 'Đê quây'],
      ['케이슨', 'Caisson', '沉箱', 'Thùng chìm'],
    ],
  ),
  createEntry(
    ['터널공사', 'Tunnelling', '隧道工程', 'Thi công hầm'],
    [
      ['갱구부', 'Portal', '洞口', 'Cửa hầm'],
      ['터널굴착', 'Tunnel excavation', '隧道开挖', 'Đào hầm'],
      ['터널보강', 'Tunnel support', '隧道支护', 'Gia cố hầm'],
      ['터널방수', 'Tunnel waterproofing', '隧道防水', 'Chống thấm hầm'],
      ['터널배수', 'Tunnel drainage', '隧道排水', 'Thoát nước hầm'],
      ['라이닝거푸집', 'Lining forms', '衬砌模板', 'Cốp pha vỏ hầm'],
      ['수직구', 'Shaft', '竖井', 'Giếng đứng'],
      ['Shield-TBM', 'Shield tunnelling', '盾构', 'Khiên đào hầm'],
      ['NTR', 'Tubular roof (NTR)', '管幕法', 'Vòm ống thép'],
      ['프론트 잭킹', 'Front jacking', '箱涵顶拉法', 'Kích kéo cống hộp'],
    ],
  ),
  createEntry(
    ['해체·철거', 'Demolition', '拆除工程', 'Phá dỡ'],
    [
      ['구조물 해체', 'Structure demolition', '结构拆除', 'Phá dỡ kết cấu'],
      ['발파 해체', 'Explosive demolition', '爆破拆除', 'Phá dỡ bằng nổ mìn'],
      ['전도·강구 해체', 'Toppling or wrecking ball', '推倒或重锤拆除', 'Kéo đổ hoặc dùng bi phá'],
      ['석면 해체·제거', 'Asbestos removal', '石棉拆除', 'Tháo dỡ amiăng'],
    ],
  ),
];

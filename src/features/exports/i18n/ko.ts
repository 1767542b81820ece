import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '기록 내보내기',
  summary: '점검 제출용 PDF · 엑셀',
  retention: '파일은 7일간 보관됩니다',
  newExport: '새로 내보내기',
  emptyTitle: '내보낸 기록이 없습니다',
  emptyMessage: '하루 또는 한 달의 기록을 감독관 제출용 파일 하나로 만드세요.',
  period: '기간 (최대 {{dayCount}}일)',
  presets: {
    today: '오늘',
    yesterday: '어제',
    last7Days: '최근 7일',
    thisMonth: '이번 달',
    lastMonth: '지난달',
  },
  chooseDates: '직접 선택',
  firstDate: '시작일',
  lastDate: '종료일',
  rangeErrors: {
    future: '오늘 또는 이전 날짜를 선택하세요',
    reversed: '시작일이 종료일보다 늦습니다',
    tooLong: '최대 {{dayCount}}일까지 선택할 수 있습니다',
  },
  format: '파일 형식',
  formats: {
    pdf: {
      title: 'PDF 보고서',
      contents: '작업, TBM, 서명 문서, 장비 점검, 위험요인, 작업중지',
    },
    xlsx: {
      title: '엑셀 파일',
      contents: '출퇴근 기록, 근로자별 반기 TBM·교육 시간',
    },
  },
  healthNotes: '건강 정보',
  exclude: '제외',
  include: '포함',
  healthWarning:
    '질병과 부상은 민감정보입니다. 꼭 필요할 때만 포함하세요. 포함 여부는 기록에 남습니다.',
  create: '파일 만들기',
  statuses: {
    queued: '대기 중',
    running: '만드는 중',
    ready: '완료',
    failed: '실패',
  },
  runningHelp: '이 화면을 나가도 됩니다. 완료되면 알려 드립니다.',
  failedHelp: '파일을 만들지 못했습니다. 다시 실패하면 기간을 줄여 보세요.',
  keptUntil: '{{date}}까지 보관',
  open: '열기',
  deleteTitle: '이 파일을 삭제할까요?',
  deleteMessage: '파일만 삭제되고 현장 기록은 그대로 남습니다.',
  alerts: {
    ready: '내보내기가 완료되었습니다',
    failed: '내보내기에 실패했습니다',
  },
  errors: {
    invalid_export_range: '오늘까지의 날짜 중 1~31일을 선택하세요.',
    too_many_exports: '5건을 만드는 중입니다. 완료를 기다리거나 하나를 삭제하세요.',
    export_not_ready: '파일이 아직 준비되지 않았습니다.',
  },
};

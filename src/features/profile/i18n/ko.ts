import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '내 정보',
  name: '이름',
  nameHint: '신분증과 같게 적어 주세요. 안전 기록에 남습니다.',
  upperJob: '직종 대분류',
  lowerJob: '세부 직종',
  crew: '소속 업체',
  banner: {
    title: '이름을 입력해 주세요',
    admin: '근로자에게 표시되고 작성한 기록에 남습니다.',
    worker: '관리자가 누가 출근했는지 확인할 수 있습니다.',
  },
  consent: {
    title: '건강정보 수집·이용 동의',
    audience: '이 현장의 관리자만 볼 수 있습니다.',
    accept: '동의합니다',
    decline: '동의하지 않습니다',
    given: '동의함',
    givenOn: '{{date}} 동의함',
    withdrawn: '동의 철회',
    notGiven: '동의하지 않음. 관리자가 출근을 처리합니다.',
    review: '동의 내용 보기',
    withdraw: '동의 철회',
    withdrawTitle: '동의를 철회할까요?',
    withdrawMessage:
      '앞으로 건강 답변을 저장하지 않으며, 관리자가 출퇴근을 처리합니다. 이전 기록은 남습니다.',
  },
  terms: {
    itemsLabel: '수집 항목',
    items: '출근 시 건강 상태, 질병·부상 여부와 부위, 직접 적은 내용',
    purposeLabel: '이용 목적',
    purpose: '작업 가능 여부 확인, 아프거나 다쳤을 때의 조치',
    retentionLabel: '보유 기간',
    retention: '현장이 안전 기록을 보존하는 동안 (현장을 떠나거나 계정을 삭제한 뒤에도 보관)',
    refusalLabel: '동의 거부 권리',
    refusal: '거부하거나 나중에 철회할 수 있습니다. 이 경우 관리자가 출근을 처리합니다.',
  },
};

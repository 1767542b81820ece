import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '구성원',
  roles: {
    admin: '관리자',
    worker: '근로자',
  },
  search: '이름, 소속, 전화번호 검색',
  filters: {
    all: '전체',
    admins: '관리자',
    noCertificate: '이수증 없음',
    noPhone: '휴대폰 없음',
    former: '이전 구성원',
  },
  status: {
    removed: '제외됨',
    left: '나감',
  },
  invite: '초대',
  phone: '휴대폰 번호',
  job: '직종',
  notSet: '미입력',
  noConsent: '동의 안 함',
  joinedAt: '참여일',
  removedAt: '종료일',
  removedNotice: '현장에서 제외되었습니다. 기록은 남아 있습니다.',
  leftNotice: '현장에서 나갔습니다. 초대 코드로 다시 참여할 수 있습니다.',
  membershipEnded: '더 이상 {{site}} 구성원이 아닙니다',
  missingTitle: '정보가 없습니다',
  missingMessage: '계정을 삭제한 사람입니다. 안전 기록은 남아 있습니다.',
  manage: '관리',
  editTitle: '구성원 수정',
  editHint: '기존 기록에는 이전 이름이 그대로 남습니다.',
  add: {
    title: '이름으로 추가',
    subtitle: '휴대폰을 쓸 수 없는 근로자',
    nameTaken: '같은 이름의 구성원이 있습니다. 다른 사람인지 확인하세요.',
    consentGiven: '서면 동의 받음',
    consentHint: '아래 내용을 근로자에게 안내하세요. 동의가 없으면 건강 답변을 저장하지 않습니다.',
    submit: '구성원 추가',
    done: '{{name}} 님을 추가했습니다',
  },
  addPhone: {
    title: '휴대폰 번호 등록',
    hint: '이 번호로 로그인하면 기존 기록이 그대로 이어집니다. 초대 코드는 필요 없습니다.',
    warning:
      '근로자에게 번호를 꼭 확인해 주세요. 이 번호를 쓰는 사람은 이 구성원의 기록을 볼 수 있고, 등록 후에는 바꿀 수 없습니다.',
    done: '휴대폰 번호를 등록했습니다',
  },
  actions: {
    promote: {
      label: '관리자로 변경',
      message: '모든 근로자의 건강 답변과 기록을 보고 구성원을 관리할 수 있게 됩니다.',
      done: '관리자로 변경했습니다',
    },
    demote: {
      label: '근로자로 변경',
      message: '본인 기록만 볼 수 있게 됩니다. 사용하지 않은 관리자용 코드는 중지됩니다.',
      done: '근로자로 변경했습니다',
    },
    recordConsent: {
      label: '서면 동의 등록',
      message: '근로자가 아래 내용에 서면으로 동의했는지 확인하세요.',
      done: '동의를 등록했습니다',
    },
    withdrawConsent: {
      label: '동의 철회 등록',
      message: '앞으로 이 근로자의 건강 답변을 저장하지 않습니다. 이전 기록은 남습니다.',
      done: '동의 철회를 등록했습니다',
    },
    signOut: {
      label: '분실 휴대폰 로그아웃',
      message:
        '모든 휴대폰에서 로그아웃됩니다. 유심이 있으면 다시 로그인할 수 있으니 분실 신고도 하세요.',
      done: '로그아웃했습니다',
    },
    reinstate: {
      label: '현장에 복귀',
      message: '이전 역할로 다시 현장을 이용할 수 있게 됩니다.',
      done: '현장에 복귀했습니다',
    },
    remove: {
      label: '현장에서 제외',
      message: '바로 이용이 중지되고 기록은 남습니다. 관리자만 복귀시킬 수 있습니다.',
      done: '현장에서 제외했습니다',
    },
  },
  errors: {
    last_administrator:
      '현장에는 관리자가 한 명 이상 있어야 합니다. 먼저 다른 사람을 관리자로 지정하세요.',
    member_removed: '이미 현장에서 제외된 사람입니다.',
    member_not_reinstatable: '스스로 나간 사람입니다. 초대 코드를 보내 주세요.',
    member_has_no_phone: '관리자는 로그인할 휴대폰이 있어야 합니다.',
    member_has_phone: '이 근로자는 이미 번호가 등록되어 있어 본인 휴대폰에서 직접 진행합니다.',
    phone_in_use:
      '이미 현장에 참여한 적이 있는 번호입니다. 번호를 확인하거나 초대 코드를 보내 주세요.',
  },
};

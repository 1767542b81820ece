import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '대피 인원 확인',
  kind: {
    real: '긴급 대피',
    drill: '대피 훈련',
  },
  inProgress: '진행 중',
  ended: '종료',
  missingTitle: '인원 확인 기록을 찾을 수 없습니다',
  group: {
    needsHelp: '도움 필요',
    missing: '미확인',
    unknown: '출근 여부 모름',
    safe: '안전',
  },
  history: {
    emptyTitle: '인원 확인 기록이 없습니다',
    emptyMessage: '모두에게 대피를 알리고, 아직 확인되지 않은 사람을 보여 줍니다.',
    open: '진행 중인 인원 확인 열기',
  },
  start: {
    real: {
      button: '긴급 대피 시작',
      title: '현장 전체를 대피시킬까요?',
      message: '모든 인원에게 알림과 문자를 보냅니다. 현장 경보도 함께 울리세요.',
      confirm: '모두에게 알리기',
    },
    drill: {
      button: '훈련',
      title: '대피 훈련을 시작할까요?',
      message: '모든 인원에게 훈련 알림을 보냅니다. 문자는 보내지 않습니다.',
      confirm: '훈련 시작',
    },
  },
  board: {
    safeOfTotal: '/ {{total}}명 안전',
    progress: '{{total}}명 중 {{safeCount}}명 안전',
    search: '이름 또는 소속 검색',
    noCrew: '소속 없음',
    notAlertedTitle: '아직 아무에게도 알리지 못했습니다',
    notAlertedMessage:
      '현장 경보를 울리고 직접 인원을 확인하세요. 신호가 잡히면 알림이 전송됩니다.',
    workersNotAlerted: '근로자에게는 알리지 않았습니다',
    alertNow: '지금 알리기',
    drillNotice: '훈련 상황입니다',
    makeReal: '실제 상황으로',
    listAge: '{{time}} 기준 명단 ({{minutes}}분 전)',
    unknownHelp: '출근 기록이 없는 인원입니다. 휴대폰에서 아직 전송되지 않았을 수 있습니다.',
    nobodyMissingTitle: '미확인 인원이 없습니다',
    nobodyMissingMessage: '‘출근 여부 모름’ 명단도 확인하세요.',
    markSafe: '{{name}} 님 안전 확인',
    mark: '안전 확인',
    undo: '취소',
    undoMark: '{{name}} 님 확인 취소',
    ownAnswer: '본인 응답',
    markedBy: '{{name}} 확인',
    askedForHelp: '{{time}} 도움 요청',
    clearHelpTitle: '{{name}} 님이 안전한가요?',
    clearHelpMessage: '도움 요청이 해제됩니다. 안전을 직접 확인한 경우에만 누르세요.',
    clearHelp: '네, 안전합니다',
  },
  end: {
    button: '인원 확인 종료',
    title: '인원 확인을 종료할까요?',
    message: '결과는 보관되며 다시 열 수 없습니다.',
    unconfirmedWarning: '안전이 확인되지 않은 인원 {{personCount}}명',
  },
  answer: {
    heading: {
      real: '지금 대피하세요',
      drill: '대피 훈련입니다',
    },
    instruction: '집결지로 이동한 뒤 응답하세요.',
    safe: '안전합니다',
    needsHelp: '도움이 필요합니다',
    safeTitle: '안전한 것으로 확인되었습니다',
    safeMessage: '관리자의 안내가 있을 때까지 집결지에서 기다리세요.',
    helpTitle: '도움 요청을 보냈습니다',
    helpMessage: '전화로 위치를 알리세요. 이 요청은 관리자만 해제할 수 있습니다.',
    undeliveredTitle: '아직 전달되지 않음',
    undeliveredMessage:
      '‘{{answer}}’ 응답은 신호가 잡히면 전송됩니다. 관리자에게 전화하거나 직접 알리세요.',
    endedTitle: '인원 확인이 끝났습니다',
    endedMessage: '관리자의 안내가 있을 때만 작업에 복귀하세요.',
  },
  alerts: {
    receivedLate: '인원 확인 기록이 늦게 도착했습니다',
    receivedLateBody: '{{name}} 님이 신호가 없을 때 시작했습니다.',
  },
  errors: {
    help_not_cleared: '도움을 요청한 상태입니다. 관리자만 안전으로 바꿀 수 있습니다.',
  },
};

import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  subtitle: '휴대폰에 저장된 기록',
  unknownWrite: '기록',
  waiting: '전송 대기 중',
  uploadProgress: '파일 {{uploadedCount}}/{{fileCount}}',
  disconnected: '서버에 연결할 수 없습니다. 연결되면 자동으로 전송됩니다.',
  sendNow: '지금 전송',
  correct: '고쳐서 다시 전송',
  correctHelp: '입력한 내용은 남아 있습니다. 고쳐서 보내거나 삭제하세요.',
  resend: '다시 전송',
  resendHelp: '다시 전송하거나, 관리자에게 알린 뒤 삭제하세요.',
  dismissTitle: '이 기록을 삭제할까요?',
  dismissMessage: '사진과 함께 휴대폰에서 삭제됩니다.',
  emptyTitle: '모두 전송했습니다',
  emptyMessage: '신호가 없을 때 작성한 기록은 여기에서 대기합니다.',
};

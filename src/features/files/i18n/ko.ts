import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  photos: '사진',
  photoNumber: '사진 {{number}}',
  removeFile: '{{name}} 삭제',
  addPhoto: '사진 추가',
  addDocument: '사진 또는 PDF 추가',
  replaceDocument: '파일 변경',
  documentHint: '10MB 이하의 사진 또는 PDF',
  remaining: '{{remainingCount}}장 더 추가할 수 있습니다.',
  photoLimit: '사진은 최대 {{maxCount}}장까지 추가할 수 있습니다.',
  photoRequired: '사진을 1장 이상 추가하세요',
  pickFailed: '파일을 추가하지 못했습니다. 다른 파일을 고르거나 저장 공간을 확보하세요.',
  copying: '기존 사진을 불러오는 중…',
  copyIncomplete: '불러오지 못한 기존 사진이 있습니다.',
  cameraDenied: '카메라 권한이 꺼져 있습니다.',
  turnOn: '켜기',
  sources: {
    camera: {
      title: '사진 찍기',
      subtitle: '카메라 열기',
    },
    gallery: {
      title: '앨범에서 선택',
      subtitle: '휴대폰에 있는 사진',
    },
    pdf: {
      title: 'PDF 선택',
      subtitle: '휴대폰에 있는 파일',
    },
  },
  states: {
    pending: '전송 중',
    unavailable: '연결 필요',
    missing: '파일 없음',
    pdf: 'PDF',
  },
  previous: '이전 사진',
  next: '다음 사진',
  errors: {
    file_too_large: '파일이 10MB를 넘습니다. 더 작은 파일을 고르세요.',
    image_too_large: '사진 해상도가 너무 높습니다. 더 작은 사진을 고르세요.',
    unsupported_file_type: '사용할 수 없는 파일 형식입니다. 사진이나 PDF를 고르세요.',
    file_empty: '빈 파일입니다. 다른 파일을 고르세요.',
    file_damaged: '파일이 손상되었거나 일부만 저장되었습니다. 다른 파일을 고르세요.',
    file_not_found: '사진이나 파일이 서버에 도착하지 않았습니다. 다시 추가하세요.',
    file_pending: '사진이 아직 도착하지 않았습니다.',
    link_expired: '링크가 만료되었습니다. 파일을 다시 여세요.',
  },
};

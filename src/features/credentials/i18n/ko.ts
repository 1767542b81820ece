import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '이수증 · 면허',
  certificate: '기초안전보건교육 이수증',
  certificateHelp: '건설업 기초안전보건교육을 받고 발급받은 카드입니다.',
  certificateReminder: '교육 이수증을 등록하세요',
  license: '건설기계 조종사 면허',
  licenseHelp: '건설기계를 운전하는 분만 등록하세요.',
  document: '사진 또는 PDF',
  documentRequired: '사진이나 PDF를 추가하세요',
  licenseNo: '면허 번호',
  licenseExpiry: '만료일',
  expiryRequired: '날짜를 선택해 주세요',
  expiryOutOfRange: '2000년부터 2199년 사이로 고르세요',
  privacy: '본인과 현장 관리자만 볼 수 있습니다.',
  validThrough: '{{date}}까지 유효',
  add: '{{name}} 등록',
  edit: '{{name}} 수정',
  onFile: '등록됨',
  notAdded: '미등록',
  notices: {
    missing: '조종사 면허 미등록',
    expired: '면허 만료 ({{date}})',
    expiresSoon: '면허 만료 임박 ({{date}})',
  },
  deleteTitle: '이 서류를 삭제할까요?',
  deleteMessage: '삭제하면 관리자도 더 이상 볼 수 없습니다.',
  deleted: '삭제했습니다',
};

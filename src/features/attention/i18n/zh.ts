import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '待处理事项',
  itemCount: '共 {{total}} 项 · 紧急的在前',
  categoryCount: '{{category}} {{total}} 项',
  showAll: '查看全部 {{total}} 项',
  search: '在列表中搜索',
  emptyTitle: '没有待处理事项',
  emptyMessage: '停工请求、健康异常、漏签等会显示在这里。',
  categoryEmptyMessage: '此列表中的事项已全部处理。',
  onSite: '在场',
  signaturePending: '尚未签名',
  notAttendee: '不在班前会名单中',
  draftOnly: '尚未请求签名',
  categories: {
    stopWork: '未解决的停工请求',
    healthFlag: '不适或受伤，未跟进',
    unsignedTbm: '在场但班前会未签名',
    failedMachine: '检查不合格的机械',
    invalidLicense: '无有效操作执照',
    noCertificate: '无培训证',
    refusedScan: '未通过的扫码',
    noCheckOut: '无签退记录',
    workWithoutTbm: '未开班前会的作业',
  },
};

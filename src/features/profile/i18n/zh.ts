import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '个人资料',
  name: '姓名',
  nameHint: '请与证件一致，姓名会写入安全记录。',
  upperJob: '工种大类',
  lowerJob: '具体工种',
  crew: '所属班组',
  banner: {
    title: '请填写姓名',
    admin: '工人会看到，并会写入您创建的记录。',
    worker: '管理员需要知道谁在现场。',
  },
  consent: {
    title: '健康信息收集同意',
    audience: '仅本工地管理员可见。',
    accept: '我同意',
    decline: '我不同意',
    given: '已同意',
    givenOn: '{{date}} 已同意',
    withdrawn: '已撤回',
    notGiven: '未同意，由管理员为您签到。',
    review: '查看条款',
    withdraw: '撤回同意',
    withdrawTitle: '撤回同意吗？',
    withdrawMessage: '此后不再保存健康回答，由管理员为您签到和签退。以前的记录会保留。',
  },
  terms: {
    itemsLabel: '收集内容',
    items: '签到时的健康状况、疾病或受伤情况及相关备注。',
    purposeLabel: '使用目的',
    purpose: '确认您是否适合作业，并在生病或受伤时提供帮助。',
    retentionLabel: '保存期限',
    retention: '在工地保存安全记录期间，离开或注销账号后仍会保留。',
    refusalLabel: '拒绝的权利',
    refusal: '您可以拒绝或日后撤回，届时由管理员为您签到。',
  },
};

import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '每日作业',
  todayTitle: '今日作业',
  manage: '管理',
  emptyTitle: '今天还没有登记作业',
  emptyMessage: '请在班前会（TBM）之前登记作业。',
  emptyPastTitle: '该日期没有作业',
  emptyPastMessage: '请选择其他日期。',
  backToToday: '回到今天',
  add: '添加作业',
  editTitle: '编辑作业',
  repeat: '沿用{{date}}的 {{workCount}} 项作业',
  repeated: '已添加 {{addedCount}} 项作业',
  repeatedWithSkipped: '已添加 {{addedCount}} 项，{{skippedCount}} 项因无有效计划书未添加',
  workType: '工种',
  detailType: '细分工种',
  detailTypeHint: '请先选择工种',
  location: '作业位置',
  locationPlaceholder: '例如：102栋 5层',
  workPlan: '作业计划书',
  noPlans: '今天没有有效的作业计划书。在网页端编写后会显示在这里。',
  save: '保存作业',
  delete: '删除作业',
  deleteTitle: '删除这项作业？',
  deleteMessage: '它将从所有人的当日列表中移除。',
  deleted: '作业已删除',
  errors: {
    work_plan_unavailable: '该作业计划书已失效，请选择其他计划书。',
    work_has_tbm_log: '该作业的 TBM 记录已请求签名，无法删除。',
  },
};

import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '选项管理',
  summary: '班组、工程类别、工种和检查表',
  recordsUnchanged: '修改仅对今后生效，已有记录保持不变。',
  membersUnchanged: '改名或删除后，成员资料中仍保留原名称。',
  entryCount: '共 {{total}} 项',
  search: '搜索此列表',
  emptyTitle: '还没有班组',
  emptyMessage: '添加各分包单位，工人即可选择所属班组。',
  name: '名称',
  nameHint: '记录中使用此名称，通常为韩文。',
  translationLabel: '{{language}}（选填）',
  unnamed: '新项目',
  addChild: '添加项目',
  removeChild: '移除此项',
  discardChanges: '放弃我的修改',
  discardTitle: '放弃修改？',
  discardMessage: '表单将恢复为列表的当前内容。',
  deleteTitle: '删除“{{name}}”？',
  deleted: '已删除',
  validation: {
    duplicate: '列表中已有此名称',
    noChildren: '请至少添加一项',
    tooManyItems: '此列表最多 {{max}} 项',
    lastEntry: '列表至少需保留一项，请先添加其他项。',
  },
  kinds: {
    crews: {
      title: '班组',
      add: '添加班组',
    },
    workTypes: {
      title: '工程类别',
      add: '添加工程类别',
      children: '具体作业',
    },
    jobs: {
      title: '工种',
      add: '添加工种大类',
      children: '具体工种',
    },
    machineTypes: {
      title: '机械检查表',
      add: '添加机械类型',
      children: '检查项目',
    },
  },
};

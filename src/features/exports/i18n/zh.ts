import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '导出记录',
  summary: '供检查使用的 PDF 或 Excel',
  retention: '文件保留7天',
  newExport: '新建导出',
  emptyTitle: '暂无导出文件',
  emptyMessage: '将一天或一个月的记录汇总成一个文件，供监察人员查阅。',
  period: '期间（最多{{dayCount}}天）',
  presets: {
    today: '今天',
    yesterday: '昨天',
    last7Days: '最近7天',
    thisMonth: '本月',
    lastMonth: '上月',
  },
  chooseDates: '选择日期',
  firstDate: '开始日期',
  lastDate: '结束日期',
  rangeErrors: {
    future: '请选择今天或更早的日期',
    reversed: '开始日期晚于结束日期',
    tooLong: '最多可选{{dayCount}}天',
  },
  format: '文件（韩文）',
  formats: {
    pdf: {
      title: 'PDF 报告',
      contents: '作业、班前会、签名文件、机械检查、隐患和停工请求',
    },
    xlsx: {
      title: 'Excel 表格',
      contents: '考勤，以及每位工人半年的班前会和教育时长',
    },
  },
  healthNotes: '健康信息',
  exclude: '不包含',
  include: '包含',
  healthWarning: '疾病和伤情属于敏感信息，仅在必要时包含。您的选择会被记录。',
  create: '生成文件',
  statuses: {
    queued: '等待中',
    running: '生成中',
    ready: '已完成',
    failed: '失败',
  },
  runningHelp: '可以离开此页面，完成后会通知您。',
  failedHelp: '未能生成文件。如再次失败，请缩短期间。',
  keptUntil: '保留至{{date}}',
  open: '打开',
  deleteTitle: '删除此导出文件？',
  deleteMessage: '仅删除文件，现场记录仍会保留。',
  alerts: {
    ready: '导出已完成',
    failed: '导出失败',
  },
  errors: {
    invalid_export_range: '请选择截至今天的1至31天。',
    too_many_exports: '已有5个导出正在进行。请等待完成或删除一个。',
    export_not_ready: '文件尚未生成。',
  },
};

export const en = {
  "title": "Export records",
  "retention": "Files are kept for 7 days",
  "newExport": "New export",
  "emptyTitle": "No exports yet",
  "emptyMessage": "Put a day or a month of records in one file for an inspector.",
  "period": "Period (up to {{dayCount}} days)",
  "presets": {
    "today": "Today",
    "yesterday": "Yesterday",
    "last7Days": "Last 7 days",
    "thisMonth": "This month",
    "lastMonth": "Last month"
  },
  "chooseDates": "Choose dates",
  "firstDate": "First day",
  "lastDate": "Last day",
  "rangeErrors": {
    "future": "Choose today or an earlier day",
    "reversed": "The first day is after the last day",
    "tooLong": "Choose at most {{dayCount}} days"
  },
  "format": "File (in Korean)",
  "formats": {
    "pdf": {
      "title": "PDF report",
      "contents": "Works, TBM logs, signed documents, inspections, findings and stop-work requests"
    },
    "xlsx": {
      "title": "Excel spreadsheet",
      "contents": "Attendance, and each worker’s TBM and education minutes for the half-year"
    }
  },
  "healthNotes": "Health notes",
  "exclude": "Leave out",
  "include": "Include",
  "healthWarning": "Illnesses and injuries are sensitive. Include them only if required. Your choice is recorded.",
  "create": "Create file",
  "statuses": {
    "queued": "Waiting",
    "running": "Creating",
    "ready": "Ready",
    "failed": "Failed"
  },
  "runningHelp": "You can leave this screen. An alert says when the file is ready.",
  "failedHelp": "The file could not be created. If it fails again, choose a shorter period.",
  "keptUntil": "Kept until {{date}}",
  "open": "Open",
  "deleteTitle": "Delete this export?",
  "deleteMessage": "Only the file is deleted. The site’s records stay.",
  "alerts": {
    "ready": "Your export is ready",
    "failed": "Your export failed"
  },
  "errors": {
    "invalid_export_range": "Choose 1 to 31 days, up to today.",
    "too_many_exports": "5 exports are in progress. Wait for one to finish, or delete one.",
    "export_not_ready": "This file is not ready yet."
  }
};

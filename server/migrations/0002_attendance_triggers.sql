CREATE TRIGGER attendance_is_permanent BEFORE DELETE OR TRUNCATE ON attendance
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER attendance_history_is_append_only BEFORE UPDATE ON attendance
  FOR EACH ROW WHEN (NOT NEW.history @> OLD.history) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refused_scans_are_permanent BEFORE DELETE OR TRUNCATE ON refused_scans
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER health_flags_are_permanent BEFORE DELETE OR TRUNCATE ON health_flags
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
